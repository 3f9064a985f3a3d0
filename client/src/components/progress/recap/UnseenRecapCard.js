import { useLatestWeekSummary } from '../../../hooks/useRecap';
import { useDeviceValue } from '../../../hooks/useStoreValue';
import { RecapPreview } from './RecapPreview';

/** Offers the latest recap until it has been opened. */
export function UnseenRecapCard() {
  const weekSummary = useLatestWeekSummary();
  const seenWeekEnd = useDeviceValue('seenRecapWeekEnd');

  return weekSummary && weekSummary.weekEnd !== seenWeekEnd ? <RecapPreview weekSummary={weekSummary} /> : null;
}
