import { listBagDrafts } from '@thyme-left/domain/barcodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/common/ErrorState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { BarcodeEntrySheet } from '../components/online/BarcodeEntrySheet';
import { CameraDeniedState } from '../components/online/CameraDeniedState';
import { CameraViewport } from '../components/online/CameraViewport';
import { ScanAllowance } from '../components/online/ScanAllowance';
import { ScannedBag } from '../components/online/ScannedBag';
import { ScannerActions } from '../components/online/ScannerActions';
import { useBarcodeScanning } from '../hooks/useBarcodeScanning';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useDeviceValue } from '../hooks/useStoreValue';

const MODES = ['single', 'bag'];

export function BarcodeScannerScreen() {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const bag = useDeviceValue('scannedBag') ?? [];
  const [mode, setMode] = useState(bag.length > 0 ? 'bag' : 'single');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isBagMode = mode === 'bag';
  const { handleDetection, submitBarcode, isLookingUp } = useBarcodeScanning({ isBagMode });

  const torchButton = permission === 'granted' && !hasCameraFailed && (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      color={isTorchOn ? 'primary' : 'text'}
      label={t(isTorchOn ? 'online.scanner.torchOff' : 'online.scanner.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const cameraContent = hasCameraFailed ? (
    <ErrorState
      title={t('online.scanner.failed.title')}
      message={t('online.scanner.failed.message')}
      onRetry={() => setHasCameraFailed(false)}
    />
  ) : (
    <CameraViewport
      hint={t(`online.scanner.hints.${mode}`)}
      isEnabled={permission === 'granted' && !isTyping}
      isTorchOn={isTorchOn}
      isLookingUp={isLookingUp}
      isCompact={isBagMode}
      onDetect={handleDetection}
      onError={() => setHasCameraFailed(true)}
    />
  );
  const footer = (
    <ScannerActions
      packCount={isBagMode ? listBagDrafts(bag).length : 0}
      isLookingUp={isLookingUp}
      onTypeBarcode={() => setIsTyping(true)}
    />
  );

  return (
    <Screen title={t('online.scanner.title')} trailing={torchButton} footer={footer}>
      <SegmentedControl
        label={t('online.scanner.mode')}
        options={MODES.map((value) => ({ value, label: t(`online.scanner.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {permission === 'denied' ? <CameraDeniedState /> : cameraContent}
      <ScanAllowance />
      {isBagMode && <ScannedBag bag={bag} />}
      {isTyping && <BarcodeEntrySheet onSubmit={submitBarcode} onClose={() => setIsTyping(false)} />}
    </Screen>
  );
}
