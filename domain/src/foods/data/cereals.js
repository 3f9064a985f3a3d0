// prettier-ignore
export const CEREALS = [
  {
    id: 'granola', name: 'granola', pluralName: 'granola', picture: '🥣',
    aliases: [],
    category: 'grains', aisle: 'breakfast', unit: 'bag', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 225, openedCupboard: 60 },
    pack: { name: 'bag', size: 312, unit: 'g', price: 4 }, density: 0.48, unitGrams: { handful: 30 },
    allergens: ['tree_nuts', 'gluten'], attributes: ['honey', 'grain', 'whole_grain', 'nut', 'added_sugar'],
    nutrition: { kcal: 489, protein: 13.7, carbs: 53.9, fat: 24.3, fiber: 8.9, sugar: 19.8, saturatedFat: 4,
      sodium: 26, cholesterol: 0, potassium: 539, iron: 4, calcium: 76 },
    sources: { usdaId: '08037', foodKeeperId: 555,
      estimated: ['shelfDays.openedCupboard', 'density', 'unitGrams', 'pack'] },
  },
  {
    id: 'rolled_oats', name: 'rolled oats', pluralName: 'rolled oats', picture: '🥣',
    aliases: ['oats', 'oatmeal', 'porridge oats', 'old-fashioned oats', 'quick oats', 'porridge', 'instant oatmeal'],
    category: 'grains', aisle: 'breakfast', unit: 'tub', location: 'cupboard', risk: 'stable',
    shelfDays: { cupboard: 360, openedCupboard: 270 },
    pack: { name: 'tub', size: 510, unit: 'g', price: 2.8 }, density: 0.38,
    allergens: ['gluten'], attributes: ['grain', 'whole_grain'],
    nutrition: { kcal: 379, protein: 13.2, carbs: 67.7, fat: 6.5, fiber: 10.1, sugar: 1, saturatedFat: 1.1,
      sodium: 6, cholesterol: 0, potassium: 362, iron: 4.2, calcium: 52 },
    sources: { usdaId: '08120', foodKeeperId: 375, estimated: ['density', 'pack'] },
  },
];
