// prettier-ignore
export const SUGARS = [
  {
    id: 'brown_sugar', name: 'brown sugar', pluralName: 'brown sugar',
    aliases: ['light brown sugar', 'dark brown sugar', 'muscovado sugar', 'muscovado', 'soft brown sugar'],
    category: 'baking', aisle: 'baking', unit: 'bag', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 730, openedCupboard: 630 },
    pack: { name: 'bag', size: 454, unit: 'g', price: 1.6 }, density: 0.93,
    allergens: [], attributes: ['added_sugar'],
    nutrition: { kcal: 380, protein: 0.1, carbs: 98.1, fat: 0, fiber: 0, sugar: 97, saturatedFat: 0,
      sodium: 28, cholesterol: 0, potassium: 133, iron: 0.7, calcium: 83 },
    sources: { usdaId: '19334', foodKeeperId: 239, estimated: ['shelfDays.cupboard', 'pack'] },
  },
  {
    id: 'sugar', name: 'sugar', pluralName: 'sugar',
    aliases: [
      'granulated sugar', 'white sugar', 'caster sugar', 'superfine sugar', 'cane sugar', 'castor sugar',
      'golden caster sugar',
    ],
    category: 'baking', aisle: 'baking', unit: 'bag', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 730, openedCupboard: 720 },
    pack: { name: 'bag', size: 907, unit: 'g', price: 2.4 }, density: 0.85,
    allergens: [], attributes: ['added_sugar'],
    nutrition: { kcal: 387, protein: 0, carbs: 100, fat: 0, fiber: 0, sugar: 99.8, saturatedFat: 0,
      sodium: 1, cholesterol: 0, potassium: 2, iron: 0.1, calcium: 1 },
    sources: { usdaId: '19335', foodKeeperId: 240, estimated: ['shelfDays.cupboard', 'pack'] },
  },
];
