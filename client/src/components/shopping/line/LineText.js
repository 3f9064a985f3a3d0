import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { formatLineTitle } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';

/** The title of a line, struck through once it is checked, above the texts of details and children. */
export function LineText({ line, details, titleVariant = 'row', children }) {
  const format = useFormat();

  return (
    <Column fills>
      <AppText
        variant={titleVariant}
        color={line.checked ? 'secondaryText' : 'text'}
        maxScale={1.6}
        style={line.checked && styles.checked}
      >
        {formatLineTitle(line, format)}
      </AppText>
      {details.length > 0 && (
        <AppText variant="caption" color="secondaryText" maxScale={1.7}>
          {details.join('\n')}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  checked: { textDecorationLine: 'line-through' },
});
