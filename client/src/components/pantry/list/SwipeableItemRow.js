import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADII, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { CheckCircle } from '../../common/CheckCircle';
import { Divider } from '../../common/Divider';
import { IconButton } from '../../common/IconButton';
import { ItemRow } from '../ItemRow';
import { SwipeActions } from './SwipeActions';

/**
 * A row of the pantry list. isSelected is undefined outside selection mode.
 * handlers is { onOpen, onToggle, onConsume, onAddToList, onDelete }, each called with the item.
 */
export const SwipeableItemRow = memo(function SwipeableItemRow({
  item,
  today,
  isLow,
  isFirst,
  isLast,
  isSelected,
  handlers,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [revealedItemId, setRevealedItemId] = useState(null);
  const isRevealed = revealedItemId === item.id;
  const isSelecting = isSelected !== undefined;

  // FlashList reuses this row for other items, which must not inherit an open swipe.
  useEffect(() => {
    if (revealedItemId !== null && (!isRevealed || isSelecting)) {
      swipeableRef.current.close();
    }
  }, [revealedItemId, isRevealed, isSelecting]);

  const actions = [
    item.qty > 0
      ? {
          name: 'use',
          label: t('pantry.actions.use'),
          icon: 'checkmark-circle',
          color: 'primary',
          onPress: handlers.onConsume,
        }
      : {
          name: 'addToList',
          label: t('pantry.actions.addToList'),
          icon: 'cart',
          color: 'primary',
          onPress: handlers.onAddToList,
        },
    { name: 'delete', label: t('common.delete'), icon: 'trash', color: 'danger', onPress: handlers.onDelete },
  ];

  function selectAction(action) {
    swipeableRef.current.close();
    action.onPress(item);
  }

  const selectionProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    isCompact: true,
    trailing: <CheckCircle isChecked={isSelected} />,
    onPress: () => handlers.onToggle(item),
  };
  const browsingProps = {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(item),
    onPress: () => !isRevealed && handlers.onOpen(item),
    onLongPress: () => !isRevealed && handlers.onToggle(item),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setRevealedItemId(item.id)}
      onSwipeableClose={() => setRevealedItemId(null)}
      renderRightActions={() => <SwipeActions actions={actions} isRevealed={isRevealed} onSelect={selectAction} />}
      containerStyle={[styles.surface, isFirst && styles.first, isLast && styles.last]}
      childrenContainerStyle={styles.surface}
    >
      {!isFirst && <Divider isInset />}
      <View style={styles.content}>
        <ItemRow
          item={item}
          today={today}
          isLow={isLow}
          style={styles.item}
          {...(isSelecting ? selectionProps : browsingProps)}
        />
        {item.qty === 0 && !isSelecting && (
          <IconButton
            icon="cart-outline"
            color="success"
            size={22}
            label={`${t('pantry.actions.addToList')}, ${item.name}`}
            onPress={() => handlers.onAddToList(item)}
            style={styles.cart}
          />
        )}
      </View>
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  content: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
  cart: { marginLeft: -6, marginRight: SPACE.md, borderRadius: RADII.pill, backgroundColor: colors.successFill },
}));
