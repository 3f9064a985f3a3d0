import { Chip } from './Chip';
import { Row } from './Row';

/** A wrapping row of checkbox chips. options is [{ value, label, emoji? }], and onToggle receives a value. */
export function ChipGroup({ options, selectedValues, onToggle, chipStyle }) {
  return (
    <Row wraps>
      {options.map(({ value, label, emoji }) => (
        <Chip
          key={value}
          label={label}
          emoji={emoji}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
          style={chipStyle}
        />
      ))}
    </Row>
  );
}
