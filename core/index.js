export { parseAmount } from './money.js';
export { soberDays } from './runs.js';
