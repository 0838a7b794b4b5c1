export { Chat as Service } from './Chat.js';
export { erase, exportData } from './personalData.js';
export { routes } from './routes.js';
export { sockets } from './sockets.js';
