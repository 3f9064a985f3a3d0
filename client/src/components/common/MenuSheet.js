import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * items is [{ label, icon, onPress, subtitle?, isDestructive? }], where falsy entries are skipped. onClose runs first.
 */
export function MenuSheet({ title, subtitle, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet isFlush title={title} subtitle={subtitle} onClose={onClose}>
      {items.filter(Boolean).map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          subtitle={item.subtitle}
          icon={item.icon}
          color={item.isDestructive ? 'danger' : 'text'}
          trailing={null}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
