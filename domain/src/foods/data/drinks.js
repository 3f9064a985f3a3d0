// prettier-ignore
export const DRINKS = [
  {
    id: 'water', name: 'water', pluralName: 'water', picture: '💧',
    aliases: [
      'tap water', 'ice water', 'bottled water', 'still water', 'spring water', 'pasta water', 'pasta cooking water',
      'cooking water',
    ],
    category: 'drinks', aisle: 'drinks', unit: 'bottle', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 730, fridge: 730 },
    pack: { name: 'bottle', size: 1000, unit: 'ml', price: 1 }, density: 1,
    allergens: [], attributes: [],
    nutrition: { kcal: 0, protein: 0, carbs: 0, fat: 0, fiber: 0, sugar: 0, saturatedFat: 0,
      sodium: 4, cholesterol: 0, potassium: 0, iron: 0, calcium: 3 },
    sources: { usdaId: '14411', foodKeeperId: 413, estimated: ['shelfDays.fridge', 'pack'] },
  },
];
