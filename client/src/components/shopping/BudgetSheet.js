import { MAIN_LIST_ID, createPriceTextSchema } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';
import { useShoppingList } from '../../hooks/useShoppingLists';
import { PriceField } from './PriceField';
import { ValueSheet } from './ValueSheet';

/** Edits the budget of a list. That of the main list is the weekly budget. */
export function BudgetSheet({ listId = MAIN_LIST_ID, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = useServices();
  const runAction = useRunAction();
  const list = useShoppingList(listId);
  const isWeekly = list.id === MAIN_LIST_ID;

  function saveBudget(budget) {
    return runAction((actions) => actions.shopping.setBudget(list.id, budget), { message: t('shopping.budget.saved') });
  }

  return (
    <ValueSheet
      title={t('shopping.budget.set')}
      label={t(isWeekly ? 'shopping.budget.weekly' : 'shopping.budget.forList')}
      hint={t(isWeekly ? 'shopping.budget.weeklyHint' : 'shopping.budget.listHint')}
      Field={PriceField}
      schema={createPriceTextSchema(locale)}
      initialText={format.formatPriceInput(list.budget)}
      onSubmit={saveBudget}
      onClose={onClose}
    />
  );
}
