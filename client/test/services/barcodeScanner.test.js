import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createBarcodeScanner } from '../../src/services/barcodeScanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

function renderCamera(props) {
  const { CameraPreview } = createBarcodeScanner();
  render(<CameraPreview {...props} />);
  return CameraView.mock.lastCall[0];
}

test('scans the four food symbologies with the back camera and its torch', () => {
  expect(renderCamera({ isTorchOn: true })).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  });
});

test('reports the code and type of a detection', () => {
  const onDetect = jest.fn();

  renderCamera({ onDetect }).onBarcodeScanned({ data: '04252614', type: 'upc_e' });

  expect(onDetect).toHaveBeenCalledWith({ code: '04252614', barcodeType: 'upc_e' });
});
