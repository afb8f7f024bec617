export { AppealButton } from './AppealButton';
export { ReportMenu } from './ReportMenu';
export { useSafetyMenu } from './use-safety-menu';
