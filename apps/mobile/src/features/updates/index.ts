export { UPDATES_PATH } from './notices';
export { UpdatesRow } from './UpdatesRow';
export { UpdatesScreen } from './UpdatesScreen';
