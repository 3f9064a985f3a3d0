/** Orders first the candidates that use a food which expires today. */
export function compareByExpiryToday(first, second) {
  return Number(second.itemExpiringToday !== null) - Number(first.itemExpiringToday !== null);
}

/** Orders recently cooked candidates last, and first those whose main ingredients are in stock and unreserved. */
export function compareByFeasibility(first, second) {
  return (
    Number(first.isRecentlyCooked) - Number(second.isRecentlyCooked) ||
    Number(second.isCookable) - Number(first.isCookable)
  );
}
