export { AppealButton } from './AppealButton';
export { ReportMenu } from './ReportMenu';
export { ReportSheet } from './ReportSheet';
