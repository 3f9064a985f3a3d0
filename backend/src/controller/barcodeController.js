import { BARCODE_TYPES } from '@thyme-left/domain/barcodes';
import { z } from 'zod';
import { lookUpProduct } from '../handler/barcodeHandler.js';

const SCHEMA = {
  params: z.object({ code: z.string().regex(/^\d{1,14}$/) }),
  querystring: z.object({ type: z.enum(BARCODE_TYPES).optional() }),
};

/** Free users have no account, so the route takes no token. The server's limit for each address applies. */
export function registerBarcodeRoutes(server, services) {
  server.get('/barcode/:code', { schema: SCHEMA }, ({ params, query }) =>
    lookUpProduct(services, { code: params.code, barcodeType: query.type }),
  );
}
