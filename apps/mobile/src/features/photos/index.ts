export { choosePhotos, pickPhotos, recoverPhotos } from './pick-photos';
