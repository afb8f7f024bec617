export { AgeField, ShoeSizeField } from './DetailFields';
export { cachedItem, rememberItem, useItem } from './item-queries';
export { ItemGrid, useLargeText } from './ItemGrid';
export { ItemScreen } from './ItemScreen';
export { ItemUnloaded } from './ItemUnloaded';
export { categoryOptions } from './labels';
export { LikedScreen } from './LikedScreen';
export { MyItems } from './MyItems';
export { StillAvailableScreen } from './StillAvailableScreen';
