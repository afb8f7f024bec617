export { ContactWarning } from './ContactWarning';
export { GoodsCheck } from './GoodsCheck';
export { ItemSafety } from './ItemSafety';
export { ScamWarning } from './ScamWarning';
