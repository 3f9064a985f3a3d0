import { render } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useScrollToFocusedInput } from '../../src/hooks/useScrollToFocusedInput';

function FormScrollView() {
  return <ScrollView ref={useScrollToFocusedInput()} />;
}

/** Reports an open keyboard to a mounted ScrollView, and returns the arguments of its scrollTo calls. */
function showKeyboard(focusedInput) {
  jest.clearAllMocks();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  render(<FormScrollView />);
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(([eventName]) => eventName === 'keyboardDidShow');
  listener();
  return ScrollView.prototype.scrollTo.mock.calls;
}

test('scrolls the focused input and its label to the top once the keyboard is open', () => {
  const input = { measureLayout: (ancestor, onSuccess) => onSuccess(16, 300) };

  expect(showKeyboard(input)).toEqual([[{ y: 252 }]]);
});

test('does not scroll without a focused input', () => {
  expect(showKeyboard(null)).toEqual([]);
});
