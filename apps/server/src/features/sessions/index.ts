export { loadProfile } from './own-profile';
export * from './sessions';
