import { CheckCircle } from './CheckCircle';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Chooses one of options, [{ value, label, subtitle?, emoji? }], and closes. */
export function OptionSheet({ title, subtitle, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet isFlush title={title} subtitle={subtitle} onClose={onClose}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.subtitle}
          emoji={option.emoji}
          trailing={<CheckCircle isChecked={option.value === value} />}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
