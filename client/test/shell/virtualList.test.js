import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../src/components/common/VirtualList';
import { runInAct } from '../support/renderApp';

const RESIZE_EVENT = { nativeEvent: { layout: { width: 400, height: 150 } } };

const renderName = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its row was removed', async () => {
  render(<VirtualList data={['Kiwi', 'Leek']} renderItem={renderName} />);
  const reportLayout = findLayoutHandler(await screen.findByText('Leek'));

  await runInAct(() => screen.rerender(<VirtualList data={[]} renderItem={renderName} />));

  expect(() => reportLayout(RESIZE_EVENT)).not.toThrow();
});

test('lays the list out again when a row changes its size', async () => {
  const onCommitLayoutEffect = jest.fn();
  render(<VirtualList data={['Kiwi', 'Leek']} renderItem={renderName} onCommitLayoutEffect={onCommitLayoutEffect} />);
  await runInAct(() => {});
  const reportLayout = findLayoutHandler(screen.getByText('Leek'));
  onCommitLayoutEffect.mockClear();

  act(() => reportLayout(RESIZE_EVENT));

  expect(onCommitLayoutEffect).toHaveBeenCalled();
});
