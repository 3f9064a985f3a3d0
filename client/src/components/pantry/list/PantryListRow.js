import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { CheckCircle } from '../../common/CheckCircle';
import { Divider } from '../../common/Divider';
import { IconButton } from '../../common/IconButton';
import { ItemRow } from '../ItemRow';
import { SwipeableRow } from './SwipeableRow';

/**
 * isSelected is undefined outside selection mode.
 * handlers is { onOpen, onToggle, onConsume, onAddToList, onDelete }, each called with the item.
 */
export const PantryListRow = memo(function PantryListRow({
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
  const isSelecting = isSelected !== undefined;
  const actions = listActions(item, handlers, t);

  function getRowProps(isRevealed) {
    if (isSelecting) {
      return {
        role: 'checkbox',
        'aria-checked': isSelected,
        isCompact: true,
        trailing: <CheckCircle isChecked={isSelected} />,
        onPress: () => handlers.onToggle(item),
      };
    }
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
      onPress: () => !isRevealed && handlers.onOpen(item),
      onLongPress: () => !isRevealed && handlers.onToggle(item),
    };
  }

  return (
    <SwipeableRow
      recordId={item.id}
      actions={actions}
      isEnabled={!isSelecting}
      style={[isFirst && styles.first, isLast && styles.last]}
    >
      {(isRevealed) => (
        <>
          {!isFirst && <Divider isInset />}
          <View style={styles.content}>
            <ItemRow item={item} today={today} isLow={isLow} style={styles.item} {...getRowProps(isRevealed)} />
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
        </>
      )}
    </SwipeableRow>
  );
});

function listActions(item, { onConsume, onAddToList, onDelete }, t) {
  const mainAction =
    item.qty > 0
      ? { name: 'use', icon: 'checkmark-circle', onPress: () => onConsume(item) }
      : { name: 'addToList', icon: 'cart', onPress: () => onAddToList(item) };
  return [
    { ...mainAction, label: t(`pantry.actions.${mainAction.name}`), color: 'primary' },
    { name: 'delete', icon: 'trash', label: t('common.delete'), color: 'danger', onPress: () => onDelete(item) },
  ];
}

const useStyles = createStylesHook((colors) => ({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  content: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
  cart: { marginLeft: -6, marginRight: SPACE.md, borderRadius: RADII.pill, backgroundColor: colors.successFill },
}));
