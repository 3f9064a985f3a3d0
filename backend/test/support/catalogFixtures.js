export function createSchemaRecipe(overrides = {}) {
  return {
    '@type': 'Recipe',
    name: 'Leek soup',
    recipeIngredient: ['2 leeks, sliced', '1 l vegetable stock'],
    recipeInstructions: ['Slice.', 'Simmer.'],
    ...overrides,
  };
}

export function createRecipeLine(overrides) {
  return JSON.stringify(createSchemaRecipe(overrides));
}

/** Returns a page with one JSON-LD script. content is its text, or a value to serialize. */
export function createJsonLdPage(content) {
  return `<script type="application/ld+json">${typeof content === 'string' ? content : JSON.stringify(content)}</script>`;
}
