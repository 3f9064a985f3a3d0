import { SAMPLE_PRODUCTS, UNKNOWN_BARCODE } from '../../dev/backend/sampleProducts.mjs';

/** Shows the fake camera a product of the development catalog or, without productName, an unknown one. */
export async function scanProduct(page, productName) {
  const barcode = SAMPLE_PRODUCTS.find((product) => product.product_name === productName)?.code ?? UNKNOWN_BARCODE;
  await page.waitForFunction(() => window.previewControls.getServices().barcodeScanner.store.getState().camera);
  await page.evaluate((code) => window.previewControls.getServices().barcodeScanner.scan(code), barcode);
}

/** Answers the next request to path in place of the backend. */
export function mockResponse(page, path, response) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ headers, ...response }),
    { times: 1 },
  );
}
