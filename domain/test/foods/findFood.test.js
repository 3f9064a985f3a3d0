import {
  FOODS,
  findFood,
  getFoodKey,
  isAssumedOnHand,
  listSatisfiedFoodIds,
  resolveFood,
} from '../../src/foods/index.js';

describe('findFood', () => {
  test.each([
    ['  MILK ', 'milk'],
    ['jalapenos', 'jalapeno'],
    ['courgettes', 'zucchini'],
    ['Kerrygold butter', 'butter'],
    ['Trader Joe’s organic baby spinach', 'spinach'],
    ['finely chopped fresh parsley', 'parsley'],
    ['boneless, skinless chicken breasts', 'chicken_breast'],
    ['onion, cut into thin wedges', 'onion'],
    ['ground lean beef', 'ground_beef'],
    ['Acme® black pepper', 'black_pepper'],
    ['Jonagold apples', 'apple'],
    ['egg plant', 'eggplant'],
    ['orange or yellow tomato', 'tomato'],
    ['peppers', 'bell_pepper'],
    ['freshly ground pepper', 'black_pepper'],
    ['olive oil for frying', 'olive_oil'],
    ['chicken or vegetable stock', 'chicken_stock'],
    ['butter or olive oil', 'butter'],
    ['milk (coconut)', 'coconut_milk'],
    ['salt and pepper to taste', 'salt'],
    ["Rao's marinara", 'marinara_sauce'],
    ['Silk almond milk', 'almond_milk'],
    ['Lurpak', 'butter'],
    ['Milk 2%', 'reduced_fat_milk'],
    ['bag of spinach', 'spinach'],
    ['can of tomatoes', 'canned_tomatoes'],
    ['peaches in light syrup', 'canned_peaches'],
    ['dried red chile peppers', 'dried_chili'],
    ['onion bagel or English muffin', 'bagel'],
    ['cold cooked sushi rice', 'cooked_rice'],
    ['leftover penne', 'cooked_pasta'],
    ['left over rice', 'cooked_rice'],
    ['Thanksgiving leftovers', 'leftovers'],
    ['leftover steak', 'cooked_meat'],
    ['ketchup or 3 tbsp tomato sauce', 'ketchup'],
    ['mayonnaise or 200 ml olive oil', 'mayonnaise'],
    ['corn tortilla chips', 'tortilla_chips'],
    ['jumbo hot dogs', 'hot_dog'],
    ['dry angel hair pasta', 'spaghetti'],
    ['eggs plus 3 yolks', 'egg'],
    ['large white eggs', 'egg'],
    ['chicken or veal stock or broth', 'chicken_stock'],
    ['peach or mango chutney', 'chutney'],
    ['leftover stuffing', 'leftovers'],
    ['white sweet potato', 'sweet_potato'],
    ['grated fresh coconut', 'fresh_coconut'],
    ['roasted red bell peppers', 'roasted_red_pepper'],
    ['butter cookies', 'shortbread'],
  ])('matches "%s" to %s', (name, expectedId) => {
    expect(findFood(name)?.id).toBe(expectedId);
  });

  test.each([
    ['peanut butter', 'butter'],
    ['shea butter', 'butter'],
    ['vegan butter', 'butter'],
    ['coconut milk', 'milk'],
    ['garlic powder', 'garlic'],
    ['dried mango', 'mango'],
    ['basil, dried', 'basil'],
    ['ground ginger', 'ginger'],
    ['canned salmon', 'salmon'],
    ['white pepper', 'black_pepper'],
    ['grape leaves', 'grape'],
    ['mustard greens', 'mustard'],
    ['pickled onions', 'onion'],
    ['gluten-free pasta', 'pasta'],
    ["sheep's milk", 'milk'],
    ['almond milk yogurt', 'yogurt'],
    ['sesame sticks', 'sesame_seeds'],
    ['almond oil', 'walnut_oil'],
    ['venison sausage', 'sausage'],
    ['korma curry paste', 'red_curry_paste'],
    ['crab cakes', 'cake'],
    ['meatless chicken nuggets', 'chicken_nugget'],
    ['orange or red icing', 'orange'],
    ['crisp potatoes', 'potato_chips'],
    ['plantain crisps', 'potato_chips'],
    ['cassava leaves', 'cassava'],
    ['smoked pork ribs', 'pork_ribs'],
    ['salted fish', 'fish'],
    ['fish stock cube', 'fish_stock'],
    ['black cardamom', 'cardamom'],
    ['winter melon', 'melon'],
    ['curing salt', 'salt'],
    ['Waldorf salad', 'salad_greens'],
    ['sweet potatoes in syrup', 'sweet_potato'],
    ['vanilla powder', 'vanilla_extract'],
    ['herring', 'pickled_herring'],
    ['fresh anchovies', 'anchovy'],
    ['canned milk', 'milk'],
    ['Greek salad', 'salad_greens'],
    ['semisweet chips', 'potato_chips'],
    ['milk 500g and rice 1kg', 'milk'],
    ['raw tuna', 'canned_tuna'],
    ['fresh borlotti beans', 'borlotti_beans'],
    ['uncooked dal', 'dal'],
    ['dried cremini or portobello mushrooms', 'portobello_mushroom'],
  ])('does not match "%s" to %s', (name, wrongId) => {
    expect(findFood(name)?.id).not.toBe(wrongId);
  });

  test.each(['', '  ', 'mlik', 'chopped', 'ham and lettuce', 'constructor', '__proto__', null])(
    'returns null for %j',
    (name) => {
      expect(findFood(name)).toBeNull();
    },
  );

  test.each([
    'paper towels',
    'dish soap',
    'coffee filters',
    'cat food',
    'hand cream',
    'plastic wrap',
    'sandwich bags',
    'tea lights',
    'shaving cream',
    'cleaning vinegar',
    'softener salt',
    'cookie sheet',
    'wine glasses',
    'tuna for the cat',
  ])('returns null for the non-food purchase "%s"', (name) => {
    expect(findFood(name)).toBeNull();
  });

  test('matches every catalog name and alias to its own food', () => {
    const mismatches = FOODS.flatMap((food) =>
      [food.name, food.pluralName, ...(food.aliases ?? [])].filter((name) => findFood(name) !== food),
    );

    expect(mismatches).toEqual([]);
  });
});

describe('food identity', () => {
  test('prefers foodId to the name', () => {
    expect(resolveFood({ foodId: 'cheddar', name: 'milk' }).id).toBe('cheddar');
  });

  test('resolves a food that is measured in cans to its canned form', () => {
    expect(resolveFood({ name: 'diced tomatoes', unit: 'can' }).id).toBe('canned_tomatoes');
  });

  test('resolves a spice that is measured in sticks to its whole form', () => {
    expect(resolveFood({ name: 'cinnamon', unit: 'stick' }).id).toBe('cinnamon_stick');
  });

  test.each([
    ['coffee', 'cup', 'brewed_coffee'],
    ['Acme® pineapple chunks', 'can', 'canned_pineapple'],
    ['tomato purée', 'tbsp', 'tomato_paste'],
    ['tomato purée', 'cup', 'tomato_sauce'],
    ['coffee', 'bag', 'coffee'],
    ['coriander', 'tsp', 'ground_coriander'],
    ['coriander', 'bunch', 'cilantro'],
    ['red pepper', 'pinch', 'cayenne'],
    ['soda', 'tsp', 'baking_soda'],
    ['green chiles', 'can', 'canned_green_chiles'],
    ['jalapeños', 'jar', 'pickled_jalapenos'],
    ['corn', 'ear', 'corn_on_the_cob'],
    ['oregano', 'sprig', 'fresh_oregano'],
  ])('resolves %s by the %s to %s', (name, unit, expectedId) => {
    expect(resolveFood({ name, unit }).id).toBe(expectedId);
  });

  test('gives spellings of an unknown food the same key', () => {
    expect(getFoodKey({ name: ' Zorblax  Bites' })).toBe(getFoodKey({ name: 'zorblax bite' }));
  });

  test('keeps unknown names in other scripts distinct', () => {
    expect(getFoodKey({ name: '豆腐乳' })).not.toBe(getFoodKey({ name: '皮蛋' }));
  });

  test('lets a specific food satisfy its general food', () => {
    expect(listSatisfiedFoodIds(findFood('cheddar'))).toEqual(['cheddar', 'cheese']);
  });

  test('assumes that only water, salt and black pepper are on hand', () => {
    expect(
      FOODS.filter(isAssumedOnHand)
        .map((food) => food.id)
        .sort(),
    ).toEqual(['black_pepper', 'salt', 'water']);
  });
});
