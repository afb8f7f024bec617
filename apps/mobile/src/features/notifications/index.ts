export { offerNotifications, registerDevice } from './permission';
export { useNotifications } from './use-notifications';
