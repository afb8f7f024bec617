export { useInterruptedPick } from './add-photos';
export { EditItemScreen } from './EditItemScreen';
export { GiveScreen } from './GiveScreen';
