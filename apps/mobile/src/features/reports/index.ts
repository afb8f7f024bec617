export { AppealButton } from './AppealButton';
export { ReportSheet } from './ReportSheet';
