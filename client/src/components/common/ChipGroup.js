import { Chip } from './Chip';
import { Row } from './Row';

/** Wrapping checkbox chips. options is [{ value, label, emoji?, pictureSource? }], and onToggle receives a value. */
export function ChipGroup({ options, selectedValues, onToggle, chipStyle }) {
  return (
    <Row wraps>
      {options.map(({ value, label, emoji, pictureSource }) => (
        <Chip
          key={value}
          label={label}
          emoji={emoji}
          pictureSource={pictureSource}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
          style={chipStyle}
        />
      ))}
    </Row>
  );
}
