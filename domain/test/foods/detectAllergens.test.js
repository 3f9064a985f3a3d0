import { detectAllergens } from '../../src/foods/index.js';
import { ALLERGEN_LINES, MISLEADING_LINES } from './allergenLines.js';

// Model-labelled from the usual contents of each food, independently of the catalog.
const HARD_LINES = [
  ['2 tbsp oil (peanut or canola)', ['peanuts']],
  ['75ml groundnut oil', ['peanuts']],
  ['satay sauce, to serve', ['peanuts']],
  ['1 cup mixed nuts', ['peanuts', 'tree_nuts']],
  ['2 Snickers bars, chopped', ['peanuts', 'milk']],
  ['3 tbsp basil pesto', ['tree_nuts', 'milk']],
  ['200g marzipan', ['tree_nuts']],
  ['1/2 cup Nutella', ['tree_nuts', 'milk']],
  ['frangipane filling', ['tree_nuts', 'eggs', 'milk']],
  ['6 amaretti, crushed', ['tree_nuts', 'eggs']],
  ['toasted filberts', ['tree_nuts']],
  ['almond milk chocolate', ['tree_nuts', 'milk']],
  ['1 cup whole or soy milk', ['milk', 'soy']],
  ['2 cups plain or almond flour', ['gluten', 'tree_nuts']],
  ['coconut, milk and sugar', ['milk']],
  ['2 tbsp GHEE', ['milk']],
  ['Crème fraîche', ['milk']],
  ['1 scoop whey isolate', ['milk']],
  ['shaved Grana Padano', ['milk']],
  ['2 cups béchamel', ['milk', 'gluten']],
  ['tzatziki', ['milk']],
  ['vanilla buttercream', ['milk']],
  ['garlic aioli', ['eggs']],
  ['4 meringue nests', ['eggs']],
  ['3 yolks', ['eggs']],
  ['hollandaise', ['eggs', 'milk']],
  ['4 slices brioche', ['gluten', 'eggs', 'milk']],
  ['12 savoiardi', ['gluten', 'eggs']],
  ['wonton wrappers', ['gluten', 'eggs']],
  ['1/4 cup Caesar dressing', ['fish', 'eggs', 'milk']],
  ['1 tbsp light soy sauce', ['soy', 'gluten']],
  ['gluten-free soy sauce', ['soy']],
  ['gluten-free or regular pasta', ['gluten']],
  ['2 large free-range eggs', ['eggs']],
  ['1 egg free range', ['eggs']],
  ['teriyaki glaze', ['soy', 'gluten']],
  ['ponzu', ['soy', 'gluten', 'fish']],
  ['1 tbsp doubanjiang', ['soy', 'gluten']],
  ['fried bean curd puffs', ['soy']],
  ['1 cup TVP', ['soy']],
  ['8 oz seitan', ['gluten']],
  ['cracked freekeh', ['gluten']],
  ['malt vinegar', ['gluten']],
  ['330ml stout', ['gluten']],
  ['1 lb cavatappi', ['gluten']],
  ['6 sheets filo', ['gluten']],
  ['a dash of Worcestershire', ['fish']],
  ['2 cups dashi', ['fish']],
  ['nam pla', ['fish']],
  ['1 monkfish tail', ['fish']],
  ['grated bottarga', ['fish']],
  ['surimi sticks', ['fish']],
  ['1 tsp belacan', ['crustaceans']],
  ['8 langoustines', ['crustaceans']],
  ['lump crabmeat', ['crustaceans']],
  ['XO sauce', ['crustaceans', 'molluscs']],
  ['frozen seafood mix', ['fish', 'crustaceans', 'molluscs']],
  ['2 tbsp oyster sauce', ['molluscs']],
  ['calamari rings', ['molluscs']],
  ['squid-ink linguine', ['molluscs', 'gluten']],
  ['Clamato', ['molluscs']],
  ['houmous', ['sesame']],
  ['1 tbsp za’atar', ['sesame']],
  ['halva, crumbled', ['sesame']],
  ['furikake', ['sesame', 'fish']],
  ['everything bagel seasoning', ['sesame']],
  ['dukkah', ['sesame', 'tree_nuts']],
  ['1 tsp Dijon', ['mustard']],
  ['piccalilli', ['mustard']],
  ['1/2 celeriac', ['celery']],
  ['2 cups mirepoix', ['celery']],
  ['Old Bay', ['celery']],
  ['lupini beans', ['lupin']],
  ['a splash of dry sherry', ['sulphites']],
  ['1 glass Sauvignon Blanc', ['sulphites']],
  ['sodium metabisulfite', ['sulphites']],
];

const MISLEADING_NAMES = [
  ['eggplant', 'eggs'],
  ['peanut butter', 'milk'],
  ['1 can coconut milk', 'milk'],
  ['butternut squash', 'tree_nuts'],
  ['butter beans', 'milk'],
  ['butter lettuce', 'milk'],
  ['cream of tartar', 'milk'],
  ['nutmeg', 'tree_nuts'],
  ['water chestnuts', 'tree_nuts'],
  ['pine nuts', 'peanuts'],
  ['buckwheat flour', 'gluten'],
  ['rice noodles', 'gluten'],
  ['corn tortillas', 'gluten'],
  ['oyster mushrooms', 'molluscs'],
  ['gluten-free spaghetti', 'gluten'],
  ['dairy-free yogurt', 'milk'],
  ['vegan mayonnaise', 'eggs'],
];

test.each(HARD_LINES)('"%s" contains %j', (line, expectedAllergens) => {
  expect(detectAllergens(line)).toEqual(expect.arrayContaining(expectedAllergens));
});

test.each(ALLERGEN_LINES)('"%s" contains %s', (line, allergen) => {
  expect(detectAllergens(line)).toContain(allergen);
});

test('does not read "free of" as a free-from claim about the preceding food', () => {
  expect(detectAllergens('1 cup walnuts free of shell')).toContain('tree_nuts');
});

test('does not read an inflected word as a misspelled allergen', () => {
  expect(detectAllergens('cured lemons')).toEqual([]);
});

test.each([...MISLEADING_NAMES, ...MISLEADING_LINES])('"%s" does not contain %s', (name, allergen) => {
  expect(detectAllergens(name)).not.toContain(allergen);
});

test('reports the known part of a partly known name', () => {
  expect(detectAllergens('Aunt Mabel’s walnut surprise')).toEqual(['tree_nuts']);
});

test('returns no allergens for empty text', () => {
  expect(detectAllergens('')).toEqual([]);
});
