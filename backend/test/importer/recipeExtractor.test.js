import { createRecipeExtractor } from '../../src/importer/createRecipeExtractor.js';
import { createJsonLdPage } from '../support/catalogFixtures.js';

test('aborts a page that is too expensive to parse', async () => {
  const extractor = createRecipeExtractor({ timeoutMs: 1000 });
  const html = createJsonLdPage(`{"values":[${'1 '.repeat(90_000)}}`).repeat(40);

  const extraction = extractor.extractPageRecipe({ html, url: 'https://example.com/' }).finally(extractor.close);

  await expect(extraction).rejects.toThrow('parsing exceeds timeoutMs=1000');
});
