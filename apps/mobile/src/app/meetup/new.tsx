export { HostScreen as default } from '@/features/meetups';
