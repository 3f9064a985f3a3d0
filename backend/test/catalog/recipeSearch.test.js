import { loadRecipeCatalog } from '../../src/catalog/loadRecipeCatalog.js';
import { findMatches, SCAN_ROW_COUNT } from '../../src/repository/recipeSearchRepository.js';
import { createRecipeLine } from '../support/catalogFixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const createNutrition = (calories, proteinContent) => ({
  calories,
  proteinContent,
  carbohydrateContent: 10,
  fatContent: 10,
});
const RECIPES = [
  { name: 'Chicken curry', recipeIngredient: ['1 lb chicken thighs', '2 tomatoes'], recipeCuisine: 'Indian' },
  {
    name: 'Club sandwich',
    recipeIngredient: ['4 oz chicken breast', '2 slices bread'],
    totalTime: 'PT10M',
    recipeYield: 1,
    nutrition: createNutrition(500, 40),
  },
  {
    name: 'Pea soup',
    recipeIngredient: ['2 cups frozen peas'],
    totalTime: 'PT30M',
    nutrition: createNutrition(200, 8),
  },
  { name: 'Peanut porridge', recipeIngredient: ['1 cup rolled oats', '1 cup milk', '2 tbsp peanuts'] },
  { name: 'Sautéed aubergine', recipeIngredient: ['1 aubergine', '1 tbsp zorblax'] },
];

let api;
let token;

const requestSearch = (query) => api.sendRequest('GET', '/recipes', { token, query });
const searchTitles = async (query) => (await requestSearch(query)).body.recipes.map((recipe) => recipe.title);

beforeAll(async () => {
  api = await startTestServer();
  await loadRecipeCatalog(api.pool, RECIPES.map(createRecipeLine));
  ({ token } = await api.signInSubscriber());
});
afterAll(() => api.stop());

test('lists title matches before ingredient matches', async () => {
  expect(await searchTitles({ q: 'chicken' })).toEqual(['Chicken curry', 'Club sandwich']);
});

test.each([
  ['every word, in any case and number', 'Tomato, with CHICKEN', ['Chicken curry']],
  ['a prefix', 'sandw', ['Club sandwich']],
  ['a typo', 'sandwhich', ['Club sandwich']],
  ['transposed letters', 'porirdge', ['Peanut porridge']],
  ['a word without its accent', 'sauteed', ['Sautéed aubergine']],
  ['another name of a food', 'eggplant', ['Sautéed aubergine']],
  ['a diet', 'gluten-free chicken', ['Chicken curry']],
  ['an exclusion with "-free"', 'nut-free soup', ['Pea soup']],
  ['an exclusion with "without"', 'soup without eggs', ['Pea soup']],
  ['nothing that contains an excluded food', 'peanut-free porridge', []],
  ['a query that ends in a partial stop word', 'curry wit', ['Chicken curry']],
  ['nothing for a number', '12345', []],
  ['a cuisine', 'indian', ['Chicken curry']],
  ['a food without its completions', 'pea', ['Pea soup']],
  ['text with tsquery operators and NUL', "curry' & !(\\:*\0", ['Chicken curry']],
  ['nothing for an unknown word', 'curry xylophone', []],
])('matches %s', async (_, q, expectedTitles) => {
  expect(await searchTitles({ q })).toEqual(expectedTitles);
});

test.each([
  [{ cuisine: 'Indian' }, ['Chicken curry']],
  [{ meal: 'breakfast' }, ['Peanut porridge']],
  [{ diet: 'vegetarian,dairy-free' }, ['Pea soup']],
  [{ maxMinutes: 10 }, ['Club sandwich']],
  [{ maxCalories: 200 }, ['Pea soup']],
  [{ minProtein: 40 }, ['Club sandwich']],
  [{ q: 'chicken', diet: 'vegan' }, []],
])('filters by %j, which an unknown value never satisfies', async (query, expectedTitles) => {
  expect(await searchTitles(query)).toEqual(expectedTitles);
});

test('ignores empty parameters', async () => {
  expect(await searchTitles({ q: '', cuisine: '', diet: '', maxMinutes: '', minProtein: '' })).toHaveLength(5);
});

test.each([
  ['correctedQuery', 'chicken curry'],
  ['catalogSize', 5],
])('reports %s as %j', async (field, expectedValue) => {
  expect((await requestSearch({ q: 'chiken curry' })).body[field]).toBe(expectedValue);
});

test('pages from title matches into ingredient matches', async () => {
  const { nextCursor } = (await requestSearch({ q: 'chicken', limit: 1 })).body;

  const { body } = await requestSearch({ q: 'chicken', limit: 1, cursor: nextCursor });

  expect(body).toMatchObject({ recipes: [{ title: 'Club sandwich' }], nextCursor: null });
});

test.each([{ diet: 'carnivore' }, { maxMinutes: 'soon' }, { cursor: 'x' }, { limit: 51 }, { q: 'a'.repeat(101) }])(
  'responds 400 to %j',
  async (query) => {
    expect((await requestSearch(query)).status).toBe(400);
  },
);

test('responds 403 to a user without Plus', async () => {
  const freeUser = await api.signInUser();

  expect((await api.sendRequest('GET', '/recipes', { token: freeUser.token })).status).toBe(403);
});

test('returns each match once on both sides of the scanned range', async () => {
  const ranks = [SCAN_ROW_COUNT, SCAN_ROW_COUNT + 1, SCAN_ROW_COUNT * 3];
  const connection = await api.pool.connect();
  await connection.query('BEGIN');
  await connection.query(
    "INSERT INTO recipe_search (rank, recipe_id, terms) SELECT unnest($1::integer[]), '', 'rare'",
    [ranks],
  );

  const matches = await findMatches(connection, { tsquery: 'rare', afterRank: 0, limit: 10 }).finally(() =>
    connection.release(true),
  );

  expect(matches.map((match) => match.rank)).toEqual(ranks);
});
