export const LEVELS = [
  { id: 'seedling', minXp: 0, picture: '🌱' },
  { id: 'toastMaker', minXp: 100, picture: '🍞' },
  { id: 'eggCracker', minXp: 300, picture: '🥚' },
  { id: 'prepCook', minXp: 600, picture: '🥕' },
  { id: 'fridgeForager', minXp: 1000, picture: '🥬' },
  { id: 'homeCook', minXp: 1600, picture: '🍳' },
  { id: 'sauceStirrer', minXp: 2500, picture: '🍅' },
  { id: 'leftoverWizard', minXp: 4000, picture: '🪄' },
  { id: 'spiceKeeper', minXp: 6000, picture: '🌶️' },
  { id: 'sousChef', minXp: 9000, picture: '🔪' },
  { id: 'pantryGuardian', minXp: 13_000, picture: '🛡️' },
  { id: 'headChef', minXp: 18_000, picture: '🛎️' },
  { id: 'zeroWasteHero', minXp: 25_000, picture: '🌍' },
  { id: 'kitchenLegend', minXp: 35_000, picture: '👑' },
  { id: 'masterOfThyme', minXp: 50_000, picture: '🌿' },
].map((level, index) => ({ ...level, number: index + 1 }));

/** Returns the level that xp has reached, and the ratio (0 to 1) of the way to nextLevel, which is null at the last. */
export function getLevelStatus(xp) {
  const index = LEVELS.findLastIndex(({ minXp }) => xp >= minXp);
  const [level, nextLevel = null] = LEVELS.slice(index);
  const ratio = nextLevel ? (xp - level.minXp) / (nextLevel.minXp - level.minXp) : 1;
  return { xp, level, nextLevel, ratio };
}
