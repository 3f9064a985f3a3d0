import { getFoodPicture } from '@thyme-left/domain/foods';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { listLineDetails } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { CheckCircle } from '../../common/CheckCircle';
import { PictureTile } from '../../common/PictureTile';
import { Touchable } from '../../common/Touchable';
import { LineText } from './LineText';
import { StorageBadge } from './StorageBadge';
import { useLineToggle } from './useLineToggle';

/** A line of the list: its circle checks it, and the rest calls onOpen(line). */
export const LineRow = memo(function LineRow({ line, shoppingDate, onOpen }) {
  const textContext = useTextContext();
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || isNarrow;
  const { isChecked, toggleProps } = useLineToggle(line);
  const price = line.estPrice !== null && (
    <AppText variant="label" maxScale={1.6}>
      {textContext.format.formatMoney(line.estPrice)}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Touchable {...toggleProps} style={styles.checkbox}>
        <CheckCircle isChecked={isChecked} />
      </Touchable>
      <Touchable onPress={() => onOpen(line)} style={styles.content}>
        {!isLargeText && <PictureTile emoji={getFoodPicture(line.item)} size={40} />}
        <LineText line={line} details={listLineDetails(line, textContext)}>
          <StorageBadge line={line} shoppingDate={shoppingDate} />
          {isStacked && price}
        </LineText>
        {!isStacked && price}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { width: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: SPACE.lg,
    paddingVertical: 10,
  },
});
