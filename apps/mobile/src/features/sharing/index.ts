export { shareLink } from './share-link';
