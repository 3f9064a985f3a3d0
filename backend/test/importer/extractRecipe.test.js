import { extractRecipe } from '../../src/importer/extractRecipe.js';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from '../../src/importer/parseHtml.js';
import { RecipeImportError } from '../../src/importer/RecipeImportError.js';
import { createJsonLdPage, createRecipeLine, createSchemaRecipe } from '../support/catalogFixtures.js';

const PAGE_URL = 'https://example.com/soup';
const STEPS = ['Slice the leeks thinly.', 'Simmer them in the stock.'];
const INGREDIENT_LIST = '<ul><li>200 g <b>leeks</b></li><li>1 l stock</li></ul>';
const STEP_LIST = `<ol><li>${STEPS.join('<li>')}</ol>`;

function extractTexts(html) {
  const { title, ingredients, steps } = extractRecipe(html, PAGE_URL);
  return { title, lines: ingredients.map((ingredient) => ingredient.line), steps };
}

describe('JSON-LD', () => {
  test('takes the time and servings that the markup lacks from the visible text', () => {
    const html = `${createJsonLdPage(createSchemaRecipe({ totalTime: 'PT0M' }))}<p>Ready in 1:15 h</p><p>Serves 4</p>`;

    expect(extractRecipe(html, PAGE_URL)).toMatchObject({ minutes: 75, servings: 4 });
  });

  test('finds the recipe in a graph and resolves its references', () => {
    const graph = [
      { '@type': 'ImageObject', '@id': '#photo', url: 'https://example.com/soup.jpg' },
      { '@type': 'Person', '@id': '#author', name: 'Example Kitchen' },
      createSchemaRecipe({ '@type': ['Article', 'Recipe'], image: { '@id': '#photo' }, author: { '@id': '#author' } }),
    ];

    expect(extractRecipe(createJsonLdPage({ '@graph': graph }), PAGE_URL)).toMatchObject({
      imageUrl: 'https://example.com/soup.jpg',
      creditText: 'Example Kitchen',
      sourceUrl: PAGE_URL,
    });
  });

  test.each([
    ['a trailing comma', createRecipeLine().replace(/}$/, ',}')],
    ['a raw line break', createRecipeLine().replace('Leek soup', 'Leek\nsoup')],
    ['CDATA markers', `//<![CDATA[\n${createRecipeLine()};\n//]]>`],
    ['two top-level objects', `{"@type":"WebSite"}${createRecipeLine()}`],
  ])('repairs %s', (_, json) => {
    expect(extractTexts(createJsonLdPage(json)).title).toBe('Leek soup');
  });

  test('skips a linked recipe that has no ingredients', () => {
    const html = createJsonLdPage([{ '@type': 'Recipe', name: 'Teaser' }, createSchemaRecipe()]);

    expect(extractTexts(html).title).toBe('Leek soup');
  });

  test('takes missing steps from the page', () => {
    const script = createJsonLdPage(createSchemaRecipe({ recipeInstructions: [] }));

    expect(extractTexts(`${script}<h2>Method</h2>${STEP_LIST}`).steps).toEqual(STEPS);
  });
});

test('reads microdata without the properties of nested items', () => {
  const html = `<div itemscope itemtype="https://schema.org/Recipe">
    <p itemprop="author" itemscope><span itemprop="name">Example Kitchen</span></p>
    <h1 itemprop="name">Leek soup</h1><time itemprop="totalTime" datetime="PT25M">Soon</time>
    <ul><li itemprop="recipeIngredient"><div>2</div><div>leeks</div></li></ul>
    <div itemprop="recipeInstructions">${STEP_LIST}</div></div>`;

  expect(extractRecipe(html, PAGE_URL)).toMatchObject({
    title: 'Leek soup',
    minutes: 25,
    creditText: 'Example Kitchen',
    ingredients: [{ amount: 2, name: 'leeks' }],
    steps: STEPS,
  });
});

test.each([
  [
    'lists under headings',
    `<h2>Ingredients</h2>${INGREDIENT_LIST}<h2>Method</h2>${STEP_LIST}<h2>Comments</h2><p>I made this twice already.</p>`,
  ],
  [
    'line breaks under German headings',
    `<p><b>Zutaten:</b><br>200 g leeks<br>1 l stock</p><p>Zubereitung<br>${STEPS.join('<br>')}</p>`,
  ],
  [
    'tabs that repeat the headings',
    `<p>Ingredients</p><p>Method</p><h2>Ingredients</h2>${INGREDIENT_LIST}<h2>Method</h2>${STEP_LIST}`,
  ],
  ['a method before the ingredients', `<h2>Directions</h2>${STEP_LIST}<h2>Ingredients</h2>${INGREDIENT_LIST}`],
  ['lists without headings', `${INGREDIENT_LIST}<p>${STEPS.join('<p>')}`],
])('reads a page with %s', (_, body) => {
  expect(extractTexts(`<head><title>Leek soup | Example</title></head>${body}`)).toEqual({
    title: 'Leek soup',
    lines: ['200 g leeks', '1 l stock'],
    steps: STEPS,
  });
});

test.each([
  ['an empty page', ''],
  ['an article with a numeric list', '<h1>News</h1><ul><li>10 best films</li><li>5 worst films</li></ul>'],
  ['excessive nesting', createJsonLdPage(createSchemaRecipe()) + '<div>'.repeat(MAX_NESTING_DEPTH + 1)],
  ['excessive elements', createJsonLdPage(createSchemaRecipe()) + '<br>'.repeat(MAX_ELEMENT_COUNT)],
  ['deeply nested JSON', createJsonLdPage(`${'{"a":'.repeat(20_000)}}`)],
])('rejects %s', (_, html) => {
  expect(() => extractRecipe(html, PAGE_URL)).toThrow(RecipeImportError);
});
