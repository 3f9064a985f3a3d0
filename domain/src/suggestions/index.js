export { getAvailableMinutes, getMealAt } from './mealClock.js';
