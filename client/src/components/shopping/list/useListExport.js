import { groupLinesByAisle } from '@thyme-left/domain/shopping';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { useToast } from '../../../hooks/useToast';
import { formatListText, renderListHtml } from '../../../utils/shoppingExport';

/** Returns the functions that copy, share and print lines under title. */
export function useListExport(title, lines) {
  const textContext = useTextContext();
  const { t } = textContext;
  const {
    actions,
    services: { sharing },
  } = useRuntime();
  const showToast = useToast();
  const today = useToday();
  const aisleOrder = useProfile((profile) => profile.aisleOrder);
  const page = { title, today, sections: groupLinesByAisle(lines, aisleOrder) };

  function reportFailure(error) {
    showToast({ tone: 'danger', message: t('shopping.errors.exportFailed') });
    actions.privacy.recordError(error);
  }

  async function copyText() {
    await sharing.copyText(formatListText(page, textContext));
    showToast({ message: t('shopping.export.copied') });
  }

  return {
    copyList: () => copyText().catch(reportFailure),
    shareList: () =>
      sharing
        .sharePdf({ fileName: t('shopping.export.fileName'), html: renderListHtml(page, textContext) })
        .catch(reportFailure),
    printList: () => sharing.printHtml(renderListHtml(page, textContext)).catch(reportFailure),
  };
}
