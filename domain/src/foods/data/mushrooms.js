// prettier-ignore
export const MUSHROOMS = [
  {
    id: 'mushroom', name: 'mushroom', pluralName: 'mushrooms',
    aliases: ['button mushroom', 'white mushroom', 'white button mushroom', 'closed cup mushroom', 'champignon'],
    category: 'produce', aisle: 'produce', unit: 'pack', location: 'fridge', risk: 'perishable',
    shelfDays: { fridge: 5, freezer: 330 },
    pack: { name: 'pack', size: 227, unit: 'g', price: 2.3 }, density: 0.3, pieceGrams: 18, unitGrams: { handful: 50 },
    allergens: [], attributes: ['mushroom', 'vegetable'],
    nutrition: { kcal: 22, protein: 3.1, carbs: 3.3, fat: 0.3, fiber: 1, sugar: 2, saturatedFat: 0.1,
      sodium: 5, cholesterol: 0, potassium: 318, iron: 0.5, calcium: 3 },
    sources: { usdaId: '11260', foodKeeperId: 292, estimated: ['unitGrams', 'pack'] },
  },
];
