/**
 * The foods whose usual portion does not follow from their catalog fields. A portion is [servings, servingUnit], and
 * metric defaults to us.
 */
export const TYPICAL_PORTIONS = [
  {
    us: [1.5, 'fl_oz'],
    metric: [40, 'ml'],
    foodIds: `amaretto brandy coffee_liqueur gin irish_cream liqueur mezcal orange_liqueur rum tequila vodka whiskey`,
  },
  { us: [3, 'fl_oz'], metric: [75, 'ml'], foodIds: 'dessert_wine madeira marsala port sake sherry vermouth' },
  { us: [5, 'fl_oz'], metric: [150, 'ml'], foodIds: 'red_wine rose sparkling_wine white_wine wine' },
  {
    us: [1, 'oz'],
    metric: [30, 'g'],
    foodIds: `blue_cheese candy caramels cheese_curds chocolate chocolate_candy chorizo dark_chocolate feta
      fresh_mozzarella goat_cheese guanciale gummy_candy halva licorice milk_chocolate mozzarella pancetta pate
      pepperoni popcorn protein_powder queso_fresco salami shredded_cheese white_chocolate`,
  },
  {
    us: [3, 'oz'],
    metric: [100, 'g'],
    foodIds: 'canned_sardines clam frozen_shrimp mussel scallop shrimp tempeh tofu',
  },
  { us: [2, 'oz'], metric: [50, 'g'], foodIds: 'smoked_salmon' },
  { us: [0.5, 'cup'], metric: [40, 'g'], foodIds: 'granola muesli rolled_oats' },
  {
    us: [1, 'cup'],
    metric: [100, 'g'],
    foodIds: `asparagus berries blueberry broccoli brussels_sprout canned_tomatoes cauliflower_rice cherry_tomato
      cremini_mushroom eggplant frozen_berries frozen_broccoli frozen_corn frozen_green_beans
      frozen_mixed_vegetables frozen_peas grape green_beans mushroom raspberry strawberry`,
  },
  {
    us: [1, 'tbsp'],
    foodIds: `bonito_flakes butter cheese_spread chia_seeds clotted_cream coconut_cream coffee_creamer
      condensed_milk cream cream_cheese cream_of_coconut creme_fraiche evaporated_milk fish_roe fried_onions ghee
      grana_padano ground_flaxseed half_and_half heavy_cream hemp_seeds labneh margarine mascarpone parmesan
      pecorino plant_creamer sour_cream unsalted_butter vegan_butter wakame whipped_cream whipped_topping`,
  },
  { us: [1, 'tsp'], foodIds: 'baking_powder bitters instant_coffee matcha sugar sweetener' },
  { us: [0.75, 'cup'], metric: [150, 'g'], foodIds: 'greek_yogurt yogurt' },
  { us: [1, 'sheet'], foodIds: 'rice_paper' },
  { us: [1, 'clove'], foodIds: 'garlic' },
  {
    us: [1, 'item'],
    foodIds: `amaretti beef_bouillon bouillon_cube breadstick chewing_gum chicken_bouillon crispbread dried_mushroom
      gingersnap grape_leaves kombu ladyfinger marshmallow meringue nori papadum quail_egg rice_cake sandwich_cookie
      taco_shell wafer wonton_wrapper`,
  },
].map(({ us, metric = us, foodIds }) => ({ us, metric, foodIds: foodIds.split(/\s+/) }));
