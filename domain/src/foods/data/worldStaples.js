// prettier-ignore
export const WORLD_STAPLES = [
  {
    id: 'nori', name: 'nori', pluralName: 'nori',
    aliases: ['seaweed', 'nori sheet', 'seaweed snack', 'dried seaweed'],
    category: 'other', aisle: 'world_foods', unit: 'pack', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 365, openedCupboard: 30 },
    pack: { name: 'pack', size: 25, unit: 'g', price: 3 }, density: 0.06, pieceGrams: 2.5, unitGrams: { sheet: 2.5 },
    allergens: [], attributes: [],
    nutrition: { kcal: 228, protein: 37.8, carbs: 33.2, fat: 1.8, fiber: 1.9, sugar: 3.2, saturatedFat: 0.4,
      sodium: 312, cholesterol: 0, potassium: 2314, iron: 11.7, calcium: 455 },
    sources: { usdaId: '11446', estimated: ['nutrition', 'shelfDays', 'density', 'pieceGrams', 'unitGrams', 'pack'] },
  },
];
