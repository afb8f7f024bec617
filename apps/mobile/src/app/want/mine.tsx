export { MyWantedScreen as default } from '@/features/wanted';
