export { AskScreen } from './AskScreen';
export { MyWantedScreen } from './MyWantedScreen';
export { cachedPost, startAsking } from './queries';
export { WantedList } from './WantedList';
export { WantedNearby } from './WantedNearby';
export { WantedScreen } from './WantedScreen';
