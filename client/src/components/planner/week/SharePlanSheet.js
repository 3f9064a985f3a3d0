import { listWeekDays } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { formatPlanText, renderPlanPage } from '../../../utils/planPage';
import { MenuSheet } from '../../common/MenuSheet';

export function SharePlanSheet({ input, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatWeekSubtitle } = usePlannerText();
  const { sharing } = useServices();
  const runAction = useRunAction();
  const week = { days: listWeekDays(input), subtitle: formatWeekSubtitle(input) };
  const html = renderPlanPage(week, { t, format });
  const fileName = t('planner.share.fileName', { weekStart: input.plan.weekStart });

  const runExport = (exportPlan, message) =>
    runAction(exportPlan, { message, failureMessage: t('planner.share.failed') });
  const items = [
    {
      label: t('planner.share.pdf'),
      subtitle: t('planner.share.pdfSubtitle'),
      icon: 'share-outline',
      onPress: () => runExport(() => sharing.sharePdf({ fileName, html })),
    },
    { label: t('planner.share.print'), icon: 'print-outline', onPress: () => runExport(() => sharing.printHtml(html)) },
    {
      label: t('planner.share.copy'),
      icon: 'copy-outline',
      onPress: () => runExport(() => sharing.copyText(formatPlanText(week, { t, format })), t('planner.share.copied')),
    },
  ];

  return <MenuSheet title={t('planner.menu.share')} subtitle={week.subtitle} items={items} onClose={onClose} />;
}
