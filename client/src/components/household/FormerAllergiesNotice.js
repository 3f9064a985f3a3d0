import { useTranslation } from 'react-i18next';
import { FORMER_ALLERGIES_ID } from '../../constants/household';
import { useFormat } from '../../hooks/useFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { Notice } from '../common/Notice';

export function FormerAllergiesNotice() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const runAction = useRunAction();
  const formerRow = useStoreValue('profile', (state) =>
    state.sharedAllergies.find(({ id }) => id === FORMER_ALLERGIES_ID),
  );
  if (!formerRow) {
    return null;
  }
  const names = [...formerRow.allergies.map((id) => t(`foods.allergens.${id}`)), ...formerRow.avoidedFoods];

  function removeAllergies() {
    return runAction((actions) => actions.household.removeFormerAllergies(), {
      message: t('household.allergies.formerRemoved'),
      canUndo: true,
    });
  }

  return (
    <Notice
      title={t('household.allergies.formerTitle')}
      message={t('household.allergies.formerMessage', { names: formatList(names).toLowerCase() })}
      actionLabel={t('household.allergies.formerAction')}
      onAction={removeAllergies}
    />
  );
}
