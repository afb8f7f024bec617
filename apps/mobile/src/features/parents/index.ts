export { ParentScreen } from './ParentScreen';
