/** Orders first the candidates that use a food which expires today. */
export function compareByExpiryToday(first, second) {
  return Number(second.itemExpiringToday !== null) - Number(first.itemExpiringToday !== null);
}

/** Orders recently cooked candidates last, and the others by the stock of their main ingredients. */
export function compareByFeasibility(first, second) {
  return Number(first.isRecentlyCooked) - Number(second.isRecentlyCooked) || second.stockLevel - first.stockLevel;
}
