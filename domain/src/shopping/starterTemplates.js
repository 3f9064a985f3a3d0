import { isFoodAllowed } from '../foods/foodConflicts.js';

const STARTER_TEMPLATES = [
  {
    id: 'weeklyBasics',
    picture: '🥛',
    names: ['milk', 'egg', 'bread', 'butter', 'cheddar', 'yogurt', 'banana', 'apple', 'carrot', 'onion'],
  },
  {
    id: 'cupboardStaples',
    picture: '🥫',
    names: ['olive oil', 'rice', 'pasta', 'canned tomatoes', 'chickpeas', 'rolled oats', 'flour', 'soy sauce', 'cumin'],
  },
  {
    id: 'fruitAndVegetables',
    picture: '🥦',
    names: ['apple', 'banana', 'orange', 'lemon', 'spinach', 'broccoli', 'tomato', 'cucumber', 'bell pepper'],
  },
  {
    id: 'tacoNight',
    picture: '🌮',
    names: ['corn tortilla', 'ground beef', 'black beans', 'avocado', 'lime', 'cilantro', 'salsa', 'sour cream'],
  },
];

/** The loose produce of which people buy more than one piece. Every other food is one pack. */
const PIECE_COUNTS = { apple: 4, avocado: 2, banana: 5, lime: 2, onion: 3, orange: 4, tomato: 4 };

/** Returns { id, picture, entries } for each starter template, without the foods that conflict with profile. */
export function listStarterTemplates(profile) {
  return STARTER_TEMPLATES.map(({ id, picture, names }) => ({
    id,
    picture,
    entries: names.map((name) => ({ name, qty: PIECE_COUNTS[name] })).filter((entry) => isFoodAllowed(entry, profile)),
  })).filter((template) => template.entries.length > 0);
}
