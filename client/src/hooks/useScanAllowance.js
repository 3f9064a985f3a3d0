import { countScansLeft } from '@thyme-left/domain/barcodes';
import { useHasFeature } from './useAccount';
import { useDeviceValue, useToday } from './useStoreValue';

/** Returns the scans left this month, which is Infinity with Plus. */
export function useScanAllowance() {
  const isUnlimited = useHasFeature('unlimitedScans');
  const scansLeft = countScansLeft(useDeviceValue('scanUsage'), useToday());
  return isUnlimited ? Infinity : scansLeft;
}
