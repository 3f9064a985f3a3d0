import { listMissingRotationSlots } from '@thyme-left/domain/planner';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { Banner } from './Banner';
import { NoticeListSheet } from './NoticeListSheet';

/** The warnings of a week: conflicting meals, the generator's notices and rotations that are due. */
export function WeekBanners({ input, cells, notices, onDismissNotices }) {
  const { t } = useTranslation();
  const { swapConflicts, planDueRotations } = usePlanEdits();
  const [areNoticesOpen, setAreNoticesOpen] = useState(false);
  const conflictingCells = cells.filter((cell) => cell.hasConflict);
  const dueRotationCount = useMemo(() => listMissingRotationSlots(input).length, [input]);

  function closeNotices() {
    setAreNoticesOpen(false);
    onDismissNotices();
  }

  return (
    <>
      {conflictingCells.length > 0 && (
        <Banner
          tone="danger"
          icon="warning"
          message={t('planner.banners.conflicts', { count: conflictingCells.length })}
          actionLabel={t('planner.banners.swap', { count: conflictingCells.length })}
          onAction={() => swapConflicts(conflictingCells)}
        />
      )}
      {notices.length > 0 && (
        <Banner
          tone="warning"
          icon="information-circle"
          message={t('planner.banners.notices', {
            count: notices.length - 1,
            title: t(`planner.notices.${notices[0].type}.title`),
          })}
          actionLabel={t('planner.banners.details')}
          onAction={() => setAreNoticesOpen(true)}
        />
      )}
      {dueRotationCount > 0 && (
        <Banner
          tone="info"
          icon="repeat"
          message={t('planner.banners.rotations', { count: dueRotationCount })}
          actionLabel={t('planner.banners.addRotations', { count: dueRotationCount })}
          onAction={() => planDueRotations(input.plan.weekStart)}
        />
      )}
      {areNoticesOpen && <NoticeListSheet notices={notices} input={input} onClose={closeNotices} />}
    </>
  );
}
