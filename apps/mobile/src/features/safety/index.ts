export { ContactWarning } from './ContactWarning';
export { GoodsCheck } from './GoodsCheck';
export { ItemSafety } from './ItemSafety';
export { RecallCard } from './RecallCard';
export { ScamWarning } from './ScamWarning';
