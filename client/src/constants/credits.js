/** The texts are under privacy.about.credits. */
export const CREDITS = [
  { id: 'foodKeeper', emoji: '🥛', url: 'https://www.foodsafety.gov/keep-food-safe/foodkeeper-app' },
  { id: 'usda', emoji: '🍎', url: 'https://fdc.nal.usda.gov' },
  { id: 'openFoodFacts', emoji: '🥫', url: 'https://openfoodfacts.org' },
  { id: 'fluent', emoji: '🎨', url: 'https://github.com/microsoft/fluentui-emoji' },
  { id: 'font', emoji: '✏️', url: 'https://github.com/tokotype/PlusJakartaSans' },
  { id: 'icons', emoji: '⭐', url: 'https://github.com/ionic-team/ionicons' },
];
