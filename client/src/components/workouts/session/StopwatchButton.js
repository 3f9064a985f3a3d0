import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../common/IconButton';
import { StopwatchSheet } from './StopwatchSheet';

export function StopwatchButton({ setLabel, disabled, ...sheetProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="stopwatch-outline"
        label={t('workouts.stopwatch.open', { set: setLabel })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StopwatchSheet title={setLabel} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
