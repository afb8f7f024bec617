export { AgeField, ShoeSizeField } from './DetailFields';
export { cachedItem, rememberItem, useItem, useRefreshOnFocus } from './item-queries';
export { ItemGrid } from './ItemGrid';
export { ItemScreen } from './ItemScreen';
export { ItemUnloaded } from './ItemUnloaded';
export { categoryOptions, dotted, milesLabel } from './labels';
export { LikedScreen } from './LikedScreen';
export { MyItems } from './MyItems';
export { StillAvailableScreen } from './StillAvailableScreen';
