// prettier-ignore
export const COOKING_SAUCES = [
  {
    id: 'marinara_sauce', name: 'marinara sauce', pluralName: 'marinara sauce', picture: '🍅',
    aliases: ['marinara', 'pasta sauce', 'spaghetti sauce', 'pizza sauce', 'tomato pasta sauce', 'arrabbiata sauce'],
    category: 'condiments', aisle: 'sauces', unit: 'jar', location: 'cupboard', risk: 'stable', freezesWell: true,
    shelfDays: { cupboard: 540, fridge: 365, openedFridge: 4, freezer: 90 },
    pack: { name: 'jar', size: 680, unit: 'g', price: 2.8 }, density: 1.06,
    allergens: [], attributes: ['nightshade', 'allium', 'vegetable'],
    nutrition: { kcal: 50, protein: 1.4, carbs: 7.4, fat: 1.6, fiber: 1.8, sugar: 4.9, saturatedFat: 0.2,
      sodium: 437, cholesterol: 2, potassium: 320, iron: 0.7, calcium: 26 },
    sources: { usdaId: '06931', foodKeeperId: 359,
      estimated: ['shelfDays.fridge', 'shelfDays.freezer', 'density', 'pack'] },
  },
];
