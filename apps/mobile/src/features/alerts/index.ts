export { AlertButton } from './AlertButton';
export { AlertResultsScreen } from './AlertResultsScreen';
export { AlertsScreen } from './AlertsScreen';
