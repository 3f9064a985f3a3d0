import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { getListName } from '../../../utils/shoppingText';
import { NameSheet } from '../../common/NameSheet';
import { BudgetSheet } from '../BudgetSheet';
import { QuickAddSheet } from '../QuickAddSheet';
import { FinishRunSheet } from '../run/FinishRunSheet';
import { ListMenu } from './ListMenu';
import { TemplatesSheet } from './TemplatesSheet';

/** The sheet of the list screen that sheetName names. onOpenSheet replaces it, or closes it when called with null. */
export function ListSheets({ sheetName, list, lines, onOpenSheet, onSelectList }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const closeSheet = () => onOpenSheet(null);

  function createList(name) {
    return runAction(async (actions) => onSelectList((await actions.shopping.createList(name)).result));
  }

  function renameList(name) {
    return runAction((actions) => actions.shopping.renameList(list.id, name));
  }

  function saveTemplate(name) {
    return runAction((actions) => actions.shopping.saveTemplate(list.id, name), {
      message: t('shopping.templates.saved'),
    });
  }

  switch (sheetName) {
    case 'menu':
      return <ListMenu list={list} lines={lines} onOpenSheet={onOpenSheet} onClose={closeSheet} />;
    case 'add':
      return <QuickAddSheet listId={list.id} onClose={closeSheet} />;
    case 'budget':
      return <BudgetSheet listId={list.id} onClose={closeSheet} />;
    case 'finish':
      return <FinishRunSheet listId={list.id} onClose={closeSheet} onFinished={closeSheet} />;
    case 'templates':
      return <TemplatesSheet listId={list.id} onClose={closeSheet} />;
    case 'saveTemplate':
      return (
        <NameSheet
          title={t('shopping.templates.save')}
          label={t('shopping.templates.name')}
          placeholder={t('shopping.templates.placeholder')}
          onSubmit={saveTemplate}
          onClose={closeSheet}
        />
      );
    case 'newList':
      return (
        <NameSheet
          title={t('shopping.lists.new')}
          label={t('shopping.lists.name')}
          placeholder={t('shopping.lists.placeholder')}
          submitLabel={t('shopping.lists.create')}
          onSubmit={createList}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title={t('shopping.lists.rename')}
          label={t('shopping.lists.name')}
          initialName={getListName(list, t)}
          onSubmit={renameList}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
