export { Lessons as Service } from './Lessons.js';
export { routes } from './routes.js';
