// prettier-ignore
export const DOUGHS = [
  {
    id: 'pizza_dough', name: 'pizza dough', pluralName: 'pizza dough', picture: '🍕',
    aliases: ['pizza base', 'pizza crust', 'bread dough'],
    category: 'bakery', aisle: 'dairy_eggs', unit: 'bag', location: 'fridge', risk: 'perishable', freezesWell: true,
    shelfDays: { fridge: 4, freezer: 90, thawed: 2 },
    pack: { name: 'bag', size: 454, unit: 'g', price: 2.5 }, pieceGrams: 454,
    allergens: ['gluten'], attributes: ['grain'],
    nutrition: { kcal: 239, protein: 9.5, carbs: 45.7, fat: 2.1, fiber: 1.9, sugar: 4.1, saturatedFat: 0.5,
      sodium: 530, cholesterol: 0, potassium: 103, iron: 3.4, calcium: 46 },
    sources: { usdaId: '18029', foodKeeperId: 309,
      estimated: ['nutrition', 'shelfDays.freezer', 'shelfDays.thawed', 'pieceGrams', 'pack'] },
  },
];
