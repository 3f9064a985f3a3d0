import { groupLinesByAisle } from '@thyme-left/domain/shopping';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useProfile } from '../../../hooks/useStoreValue';
import { formatListText, renderListHtml } from '../../../utils/shoppingExport';

/** Returns the functions that copy, share and print lines under title. */
export function useListExport(title, lines) {
  const textContext = useTextContext();
  const { t } = textContext;
  const { sharing } = useServices();
  const runAction = useRunAction();
  const aisleOrder = useProfile((profile) => profile.aisleOrder);
  const page = { title, sections: groupLinesByAisle(lines, aisleOrder) };
  const fileName = t('shopping.export.fileName');

  const runExport = (exportList, message) =>
    runAction(exportList, { message, failureMessage: t('shopping.errors.exportFailed') });

  return {
    copyList: () => runExport(() => sharing.copyText(formatListText(page, textContext)), t('shopping.export.copied')),
    shareList: () => runExport(() => sharing.sharePdf({ fileName, html: renderListHtml(page, textContext) })),
    printList: () => runExport(() => sharing.printHtml(renderListHtml(page, textContext))),
  };
}
