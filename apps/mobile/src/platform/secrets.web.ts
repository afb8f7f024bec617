// A browser has no secure store: only its origin protects what it keeps.
export { storage as secrets } from './storage';
