import { getFoodPicture } from '@thyme-left/domain/foods';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useToday } from '../../../hooks/useStoreValue';
import { formatLineAmounts, formatLineTitle } from '../../../utils/shoppingText';
import { Badge } from '../../common/Badge';
import { CheckCircle } from '../../common/CheckCircle';
import { Icon } from '../../common/Icon';
import { PictureTile } from '../../common/PictureTile';
import { Touchable } from '../../common/Touchable';
import { LineText } from '../line/LineText';
import { StorageBadge } from '../line/StorageBadge';
import { useLineToggle } from '../line/useLineToggle';

/** A large row for line. A tap checks it, except on its price, which calls onOpen(line). */
export const RunRow = memo(function RunRow({ line, onOpen }) {
  const textContext = useTextContext();
  const { t, format } = textContext;
  const today = useToday();
  const { isLargeText, isNarrow } = useLayout();
  const { isChecked, toggleProps } = useLineToggle(line);
  const showsPrice = line.estPrice !== null && !isLargeText;

  return (
    <View style={styles.row}>
      <Touchable {...toggleProps} style={styles.toggle}>
        <CheckCircle isChecked={isChecked} size={34} />
        {!isLargeText && !isNarrow && <PictureTile emoji={getFoodPicture(line.item)} size={52} />}
        <LineText
          line={line}
          titleVariant="section"
          details={compact([formatLineAmounts(line, textContext), line.item.note])}
        >
          <StorageBadge line={line} shoppingDate={today} />
        </LineText>
      </Touchable>
      <Touchable
        aria-label={t('shopping.line.edit', { title: formatLineTitle(line, format) })}
        onPress={() => onOpen(line)}
        style={styles.edit}
      >
        {showsPrice ? (
          <Badge label={format.formatMoney(line.estPrice)} />
        ) : (
          <Icon name="pencil" color="secondaryText" />
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.md,
  },
  edit: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACE.sm, paddingRight: SPACE.lg },
});
