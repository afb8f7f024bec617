export { startServer, type Server } from './server';
export { readSettings } from './settings';
