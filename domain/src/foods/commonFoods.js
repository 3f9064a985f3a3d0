import { getFoodById } from './catalog.js';

/** An estimated order of how often households buy each food. */
const COMMON_FOOD_IDS = `milk egg bread banana chicken_breast apple tomato onion potato butter cheddar yogurt carrot
  avocado spinach lettuce ground_beef rice pasta garlic bell_pepper cucumber strawberry lemon orange broccoli cheese
  bacon salmon mushroom greek_yogurt grape blueberry ham chicken_thigh orange_juice coffee olive_oil flour sugar
  flour_tortilla mozzarella cream_cheese sour_cream heavy_cream parmesan feta sausage pork_chop shrimp tofu lime celery
  zucchini sweet_potato scallion cherry_tomato cilantro parsley basil ginger cabbage cauliflower green_beans kale pear
  mango peach rolled_oats peanut_butter canned_tomatoes canned_tuna black_beans chickpeas frozen_peas hummus oat_milk
  almond_milk honey ketchup mayonnaise soy_sauce chicken_stock coconut_milk tea ice_cream`.split(/\s+/);

/** Returns the foods that households buy most, most common first. */
export function listCommonFoods() {
  return COMMON_FOOD_IDS.map(getFoodById).filter(Boolean);
}

/** Returns 0 for the most common food. All foods outside the list share the last rank. */
export function getPopularityRank(food) {
  const index = COMMON_FOOD_IDS.indexOf(food.id);
  return index === -1 ? COMMON_FOOD_IDS.length : index;
}
