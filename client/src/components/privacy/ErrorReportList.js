import { toCalendarDate } from '@thyme-left/domain/dates';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { Sheet } from '../common/Sheet';

/** Lists reports newest first. A tap shows the whole report. */
export function ErrorReportList({ reports }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime } = useFormat();
  const [openReport, setOpenReport] = useState(null);

  function formatReportTime({ at }) {
    return `${formatDate(toCalendarDate(at))}, ${formatTime(format(at, 'HH:mm'))}`;
  }

  return (
    <>
      <SectionHeading title={t('privacy.errorLog.reports', { count: reports.length })} />
      <RowGroup>
        {[...reports].reverse().map((report) => (
          <ListRow
            key={report.id}
            emoji="🐞"
            title={formatReportTime(report)}
            subtitle={report.message}
            onPress={() => setOpenReport(report)}
          />
        ))}
      </RowGroup>
      {openReport && (
        <Sheet title={formatReportTime(openReport)} onClose={() => setOpenReport(null)}>
          <AppText selectable variant="row">
            {openReport.message}
          </AppText>
          {Boolean(openReport.stack) && (
            <AppText selectable variant="caption" color="secondaryText" style={styles.stack}>
              {openReport.stack}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { padding: SPACE.md, borderRadius: RADII.control, backgroundColor: colors.mutedSurface },
}));
