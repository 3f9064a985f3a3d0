import { pick } from 'es-toolkit';
import { z } from 'zod';
import { PANTRY_RECORD_SCHEMAS } from '../pantry/recordSchemas.js';
import { REMEMBERED_PRODUCT_FIELDS } from './createScanDraft.js';

export const BARCODE_RECORD_SCHEMAS = {
  rememberedProducts: z.object(pick(PANTRY_RECORD_SCHEMAS.pantryItems.shape, ['id', ...REMEMBERED_PRODUCT_FIELDS])),
};
