import { useState } from 'react';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** A field that chooses one of options, [{ value, label }], in a sheet. */
export function SelectField({ label, options, value, onChange, placeholder = '', ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;

  return (
    <>
      <PickerField label={label} valueText={valueText} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
