import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../../hooks/useBackButton';
import { usePantryCommands } from '../../../hooks/usePantryCommands';
import { Button } from '../../common/Button';
import { OptionSheet } from '../../common/OptionSheet';
import { listLocationOptions } from '../locationOptions';

/** The buttons of selection mode. onFinish leaves the mode, after an action or on Android's back button. */
export function SelectionActions({ items, onFinish }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();
  const [isMoving, setIsMoving] = useState(false);
  const buttonProps = { grows: true, disabled: items.length === 0 };
  useBackButton(onFinish);

  async function finishOnSuccess(command) {
    if (await command) {
      onFinish();
    }
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        label={t('pantry.selection.move')}
        onPress={() => setIsMoving(true)}
      />
      <Button
        {...buttonProps}
        variant="danger"
        label={t('pantry.selection.discard')}
        onPress={() => finishOnSuccess(commands.finishItems(items, 'discarded'))}
      />
      <Button
        {...buttonProps}
        label={t('pantry.actions.use')}
        onPress={() => finishOnSuccess(commands.consumeItems(items))}
      />
      {isMoving && (
        <OptionSheet
          title={t('pantry.selection.moveTitle', { count: items.length })}
          subtitle={t('pantry.selection.moveHint')}
          options={listLocationOptions(t)}
          onSelect={(location) => finishOnSuccess(commands.moveItems(items, location))}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
