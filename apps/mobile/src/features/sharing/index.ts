export { shareItem, shareLink } from './share-link';
