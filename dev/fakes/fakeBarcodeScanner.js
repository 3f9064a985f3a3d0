import { inferBarcodeType } from '@thyme-left/domain/barcodes';
import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { View } from 'react-native';
import { createFakeStore } from './createFakeStore';

const DETECTIONS_PER_SCAN = 3;

/** In store, camera holds the props of the mounted preview, or null while the camera is off. */
export function createFakeBarcodeScanner() {
  const store = createFakeStore('barcodeScanner', { camera: null });

  function CameraPreview({ isTorchOn, onDetect, onError, style }) {
    useEffect(() => {
      store.setState({ camera: { isTorchOn, onDetect, onError } });
      return () => store.setState({ camera: null });
    }, [isTorchOn, onDetect, onError]);

    return <View style={[style, { backgroundColor: isTorchOn ? '#4A504C' : '#171A18' }]} />;
  }

  /** Reports code several times, as a camera does for one physical scan. */
  function scan(code, barcodeType = inferBarcodeType(code)) {
    range(DETECTIONS_PER_SCAN).forEach(() => store.getState().camera?.onDetect({ code, barcodeType }));
  }

  return { CameraPreview, scan, failCamera: () => store.getState().camera?.onError(), store };
}
