import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Column } from '../common/Column';
import { Row } from '../common/Row';

/** options is [{ value, label, emoji? }]. children follow the chips. */
export function FilterChipGroup({ title, options, selectedValues, onToggle, children }) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      <Row wraps>
        {options.map(({ value, label, emoji }) => (
          <Chip
            key={value}
            label={label}
            emoji={emoji}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </Row>
      {children}
    </Column>
  );
}
