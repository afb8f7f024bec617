export { ItemRequestsScreen } from './ItemRequestsScreen';
export { MarkGivenSheet } from './MarkGivenSheet';
export { OpenRequestsScreen } from './OpenRequestsScreen';
export { describeRequest, handOverState } from './request-state';
export { RequestCard } from './RequestCard';
export { RequestSheet } from './RequestSheet';
export { useRequestActions } from './use-request-actions';
