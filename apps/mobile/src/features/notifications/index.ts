export { offerNotifications } from './permission';
export { useNotifications } from './use-notifications';
