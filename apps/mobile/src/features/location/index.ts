export { DistrictSheet } from './DistrictSheet';
export { LocationScreen } from './LocationScreen';
