export { EditMeetupScreen as default } from '@/features/meetups';
