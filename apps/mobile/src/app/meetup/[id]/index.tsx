export { MeetupScreen as default } from '@/features/meetups';
