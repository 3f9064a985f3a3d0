// prettier-ignore
export const SHELLFISH = [
  {
    id: 'shrimp', name: 'shrimp', pluralName: 'shrimp', picture: '🦐',
    aliases: ['prawn', 'king prawn', 'tiger prawn', 'jumbo shrimp'],
    category: 'meat', aisle: 'meat_seafood', unit: 'pack', location: 'fridge', risk: 'high', freezesWell: true,
    shelfDays: { fridge: 2, freezer: 180, thawed: 1 },
    pack: { name: 'pack', size: 340, unit: 'g', price: 7.5 }, density: 0.65, pieceGrams: 15,
    allergens: ['crustaceans'], attributes: ['shellfish'],
    nutrition: { kcal: 85, protein: 20.1, carbs: 0, fat: 0.5, fiber: 0, sugar: 0, saturatedFat: 0.1,
      sodium: 119, cholesterol: 161, potassium: 264, iron: 0.5, calcium: 64 },
    sources: { usdaId: '15270', foodKeeperId: 151, estimated: ['shelfDays.thawed', 'density', 'pieceGrams', 'pack'] },
  },
];
