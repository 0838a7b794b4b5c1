export { detectCrisis } from './crisis/detectCrisis.js';
export { parseAmount } from './money.js';
export { soberDays } from './runs.js';
