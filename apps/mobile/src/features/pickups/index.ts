export { AgreedCard } from './AgreedCard';
export { CollectedCard } from './CollectedCard';
export { PickupRow } from './PickupRow';
export { PickupSheet } from './PickupSheet';
export { ProposalCard } from './ProposalCard';
export { useArrangement, type Arrangement } from './use-arrangement';
export { useAfterwards } from './use-afterwards';
