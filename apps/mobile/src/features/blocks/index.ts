export { blockAction, offerBlock, unblock, type Blockable } from './block';
export { BlockedParentsScreen } from './BlockedParentsScreen';
