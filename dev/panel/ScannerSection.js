import { useStore } from 'zustand';
import { SAMPLE_PRODUCTS, UNKNOWN_BARCODE } from '../backend/sampleProducts.mjs';
import { PanelButton, PanelRow, PanelSection, PanelText } from './PanelParts';

export function ScannerSection({ services: { barcodeScanner } }) {
  const isCameraOn = useStore(barcodeScanner.store, (state) => state.camera !== null);

  return (
    <PanelSection title="Camera">
      <PanelText>{isCameraOn ? 'Hold a product up to the camera:' : 'Open the scanner to scan a product.'}</PanelText>
      {isCameraOn && (
        <PanelRow>
          {SAMPLE_PRODUCTS.map(({ code, product_name: name }) => (
            <PanelButton key={code} label={name} onPress={() => barcodeScanner.scan(code)} />
          ))}
          <PanelButton label="Unknown product" onPress={() => barcodeScanner.scan(UNKNOWN_BARCODE)} />
        </PanelRow>
      )}
    </PanelSection>
  );
}
