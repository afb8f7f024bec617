export { EditMeetupScreen } from './EditMeetupScreen';
export { HostScreen } from './HostScreen';
export { MeetupList } from './MeetupList';
export { MeetupScreen } from './MeetupScreen';
