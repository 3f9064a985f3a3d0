import { ALCOHOLIC_DRINKS } from './alcoholicDrinks.js';
import { BAKING } from './baking.js';
import { BREADS } from './breads.js';
import { CANNED_FISH_AND_MEAT } from './cannedFishAndMeat.js';
import { CANNED_PRODUCE } from './cannedProduce.js';
import { CEREALS } from './cereals.js';
import { CHEESES } from './cheeses.js';
import { CONDIMENTS } from './condiments.js';
import { COOKING_SAUCES } from './cookingSauces.js';
import { DELI_MEATS } from './deliMeats.js';
import { DIPS } from './dips.js';
import { DOUGHS } from './doughs.js';
import { DRIED_FRUIT } from './driedFruit.js';
import { DRIED_HERBS } from './driedHerbs.js';
import { DRINKS } from './drinks.js';
import { EGGS } from './eggs.js';
import { FISH } from './fish.js';
import { FLOURS } from './flours.js';
import { FRESH_HERBS } from './freshHerbs.js';
import { FROZEN_MEALS } from './frozenMeals.js';
import { FROZEN_PRODUCE } from './frozenProduce.js';
import { FRUIT } from './fruit.js';
import { GRAINS } from './grains.js';
import { HOT_DRINKS } from './hotDrinks.js';
import { LEAFY_GREENS } from './leafyGreens.js';
import { LEFTOVERS } from './leftovers.js';
import { MILK_AND_CREAM } from './milkAndCream.js';
import { MUSHROOMS } from './mushrooms.js';
import { NUTS_AND_SEEDS } from './nutsAndSeeds.js';
import { OILS_AND_VINEGARS } from './oilsAndVinegars.js';
import { PASTA_AND_NOODLES } from './pastaAndNoodles.js';
import { PASTRIES } from './pastries.js';
import { PEPPERS } from './peppers.js';
import { PICKLES } from './pickles.js';
import { PLANT_BASED } from './plantBased.js';
import { PORK } from './pork.js';
import { POULTRY } from './poultry.js';
import { PREPARED_FOODS } from './preparedFoods.js';
import { PULSES } from './pulses.js';
import { RED_MEAT } from './redMeat.js';
import { ROOT_VEGETABLES } from './rootVegetables.js';
import { SEASONINGS } from './seasonings.js';
import { SHELLFISH } from './shellfish.js';
import { SNACKS } from './snacks.js';
import { SOFT_CHEESES } from './softCheeses.js';
import { SPICES } from './spices.js';
import { SPREADS } from './spreads.js';
import { STOCKS_AND_SOUPS } from './stocksAndSoups.js';
import { SUGARS } from './sugars.js';
import { SWEETS } from './sweets.js';
import { TROPICAL_FRUIT } from './tropicalFruit.js';
import { VEGETABLES } from './vegetables.js';
import { WORLD_SAUCES } from './worldSauces.js';
import { WORLD_STAPLES } from './worldStaples.js';

/** The food catalog. docs/data-sources.md describes each field and its source. */
export const FOODS = [
  ...ALCOHOLIC_DRINKS,
  ...BAKING,
  ...BREADS,
  ...CANNED_FISH_AND_MEAT,
  ...CANNED_PRODUCE,
  ...CEREALS,
  ...CHEESES,
  ...CONDIMENTS,
  ...COOKING_SAUCES,
  ...DELI_MEATS,
  ...DIPS,
  ...DOUGHS,
  ...DRIED_FRUIT,
  ...DRIED_HERBS,
  ...DRINKS,
  ...EGGS,
  ...FISH,
  ...FLOURS,
  ...FRESH_HERBS,
  ...FROZEN_MEALS,
  ...FROZEN_PRODUCE,
  ...FRUIT,
  ...GRAINS,
  ...HOT_DRINKS,
  ...LEAFY_GREENS,
  ...LEFTOVERS,
  ...MILK_AND_CREAM,
  ...MUSHROOMS,
  ...NUTS_AND_SEEDS,
  ...OILS_AND_VINEGARS,
  ...PASTA_AND_NOODLES,
  ...PASTRIES,
  ...PEPPERS,
  ...PICKLES,
  ...PLANT_BASED,
  ...PORK,
  ...POULTRY,
  ...PREPARED_FOODS,
  ...PULSES,
  ...RED_MEAT,
  ...ROOT_VEGETABLES,
  ...SEASONINGS,
  ...SHELLFISH,
  ...SNACKS,
  ...SOFT_CHEESES,
  ...SPICES,
  ...SPREADS,
  ...STOCKS_AND_SOUPS,
  ...SUGARS,
  ...SWEETS,
  ...TROPICAL_FRUIT,
  ...VEGETABLES,
  ...WORLD_SAUCES,
  ...WORLD_STAPLES,
];
