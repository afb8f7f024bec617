export { Unloaded } from './Unloaded';
