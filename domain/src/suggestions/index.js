export { STOCK_LEVELS } from './candidates.js';
export { explainSuggestion } from './explainSuggestion.js';
export { listLeftoverOffers } from './listLeftoverOffers.js';
export { getAvailableMinutes, getMealAt } from './mealClock.js';
export { pickDailyIdea } from './pickDailyIdea.js';
export { STEERS, isMakeAhead, rankSurprises } from './rankSurprises.js';
export { selectPick } from './selectPick.js';
