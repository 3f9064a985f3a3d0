import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { normalizeBarcode } from '@thyme-left/domain/barcodes';
import { useCallback, useRef, useState } from 'react';
import { playSuccessHaptic } from '../utils/haptics';
import { useRunAction } from './useRunAction';
import { useServices } from './useRuntime';
import { useScanAllowance } from './useScanAllowance';

/** A barcode is a new physical scan only after it has been out of view for this long. */
export const RESCAN_DELAY_MS = 2500;

/**
 * Returns handleDetection for the camera and submitBarcode for a typed barcode. A known product goes into the bag
 * when isBagMode is true; any other scan opens the item form.
 */
export function useBarcodeScanning({ isBagMode }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const runAction = useRunAction();
  const scansLeft = useScanAllowance();
  const [isLookingUp, setIsLookingUp] = useState(false);
  // The camera's next frame can arrive before the state update renders.
  const isLookingUpRef = useRef(false);
  const lastSeenTimesRef = useRef(new Map());

  // The last product may still be in view when the user returns from the item form or the paywall.
  useFocusEffect(
    useCallback(() => {
      const lastSeenTimes = lastSeenTimesRef.current;
      lastSeenTimes.forEach((_, barcode) => lastSeenTimes.set(barcode, clock.now().getTime()));
    }, [clock]),
  );

  async function processBarcode(actions, barcode) {
    const scan = await actions.online.lookUpBarcode(barcode);
    if (isBagMode && scan.draft.name) {
      await actions.online.addToBag(scan.draft);
    } else if (navigation.isFocused()) {
      const openScreen = isBagMode ? navigation.push : navigation.replace;
      openScreen('ItemForm', { draft: scan.draft, scan });
    }
  }

  async function submitBarcode(barcode) {
    if (scansLeft === 0) {
      navigation.navigate('Paywall', { feature: 'unlimitedScans' });
      return;
    }
    playSuccessHaptic();
    isLookingUpRef.current = true;
    setIsLookingUp(true);
    await runAction((actions) => processBarcode(actions, barcode));
    isLookingUpRef.current = false;
    setIsLookingUp(false);
  }

  function handleDetection({ code, barcodeType }) {
    const barcode = normalizeBarcode(code, barcodeType);
    const time = clock.now().getTime();
    const lastSeenTimes = lastSeenTimesRef.current;
    if (lastSeenTimes.has(barcode) && time - lastSeenTimes.get(barcode) < RESCAN_DELAY_MS) {
      lastSeenTimes.set(barcode, time);
    } else if (barcode && !isLookingUpRef.current) {
      lastSeenTimes.set(barcode, time);
      submitBarcode(barcode);
    }
  }

  return { handleDetection, submitBarcode, isLookingUp };
}
