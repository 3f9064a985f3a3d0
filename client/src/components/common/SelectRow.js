import { useState } from 'react';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

/** A list row that chooses one of options, [{ value, label }], in a sheet. */
export function SelectRow({ title, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;

  return (
    <>
      <ListRow title={title} valueText={valueText} onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
