import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { Column } from '../common/Column';

/** options is [{ value, label, emoji? }]. children follow the chips. */
export function FilterChipGroup({ title, options, selectedValues, onToggle, children }) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      <ChipGroup options={options} selectedValues={selectedValues} onToggle={onToggle} />
      {children}
    </Column>
  );
}
