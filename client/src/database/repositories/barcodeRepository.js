import { createTableRepository } from '../createTableRepository';

export function createBarcodeRepository(session) {
  return { rememberedProducts: createTableRepository(session, 'rememberedProducts') };
}
