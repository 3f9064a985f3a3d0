import { BARCODE_TYPES } from '@thyme-left/domain/barcodes';
import { CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: BARCODE_TYPES };

/**
 * Calls onDetect({ code, barcodeType }) for every frame that shows a barcode, and onError if the camera cannot start.
 */
function CameraPreview({ isTorchOn, onDetect, onError, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) => onDetect({ code: data, barcodeType: type })}
      onMountError={onError}
      style={style}
    />
  );
}

export function createBarcodeScanner() {
  return { CameraPreview };
}
