import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { Notice } from '../common/Notice';

export function FormerAllergiesNotice() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const hasSharedAllergies = useStoreValue('profile', (state) => state.sharedAllergies.length > 0);
  if (!hasSharedAllergies) {
    return null;
  }

  function removeAllergies() {
    return runAction((actions) => actions.household.removeFormerAllergies(), {
      message: t('household.allergies.formerRemoved'),
      canUndo: true,
    });
  }

  return (
    <Notice
      title={t('household.allergies.formerTitle')}
      message={t('household.allergies.formerMessage')}
      actionLabel={t('household.allergies.formerAction')}
      onAction={removeAllergies}
    />
  );
}
