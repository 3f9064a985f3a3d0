import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { ListRow } from '../../common/ListRow';
import { BudgetSheet } from '../../shopping/BudgetSheet';

export function WeeklyBudgetRow({ budget }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="wallet-outline"
        title={t('planner.budget.title')}
        valueText={budget === null ? t('planner.budget.none') : formatRoundedMoney(budget, format)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <BudgetSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
