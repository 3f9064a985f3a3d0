// prettier-ignore
export const EGGS = [
  {
    id: 'egg', name: 'egg', pluralName: 'eggs', picture: '🥚',
    aliases: ["hen's egg", 'whole egg', 'brown egg', 'chicken egg'],
    category: 'dairy', aisle: 'dairy_eggs', unit: 'item', location: 'fridge', risk: 'perishable',
    shelfDays: { cupboard: 7, fridge: 28 },
    pack: { name: 'carton', size: 6, unit: 'item', price: 2 }, density: 1.03, pieceGrams: 50,
    allergens: ['eggs'], attributes: ['egg'],
    nutrition: { kcal: 143, protein: 12.6, carbs: 0.7, fat: 9.5, fiber: 0, sugar: 0.4, saturatedFat: 3.1,
      sodium: 142, cholesterol: 372, potassium: 138, iron: 1.8, calcium: 56 },
    sources: { usdaId: '01123', foodKeeperId: 21, estimated: ['shelfDays.cupboard', 'pack'] },
  },
];
