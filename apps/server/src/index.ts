export { startServer, type Server } from './server';
export { readSettings } from './settings';
export { recordRecalls } from './features/recalls';
export { tidyStale } from './features/upkeep';
