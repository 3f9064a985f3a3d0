import { createThresholdTextSchema } from '@thyme-left/domain/pantry';
import { formatNumberInput } from '@thyme-left/domain/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { QuantityField } from './QuantityField';

const SUGGESTED_FRACTION = 0.25;

export function LowThresholdSheet({ item, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const { locale } = useServices();
  const [text, setText] = useState(formatNumberInput(item.lowThreshold ?? suggestThreshold(item.qty), locale));
  const { data: threshold, error } = createThresholdTextSchema(locale).safeParse(text);

  function submitThreshold(value) {
    onClose();
    onChange(value);
  }

  const footer = (
    <>
      <Button grows variant="secondary" label={t('pantry.low.turnOff')} onPress={() => submitThreshold(null)} />
      <Button grows label={t('common.done')} disabled={Boolean(error)} onPress={() => submitThreshold(threshold)} />
    </>
  );
  return (
    <Sheet title={t('pantry.low.title')} subtitle={t('pantry.low.explanation')} onClose={onClose} footer={footer}>
      <QuantityField
        label={t('pantry.low.label', { unit: formatUnit(item.unit, 2) })}
        value={text}
        unit={item.unit}
        error={error && t(error.issues[0].message)}
        onChangeText={setText}
      />
    </Sheet>
  );
}

function suggestThreshold(qty) {
  const threshold = qty * SUGGESTED_FRACTION;
  return qty > 1 ? Math.ceil(threshold) : threshold;
}
