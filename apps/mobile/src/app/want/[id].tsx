export { WantedScreen as default } from '@/features/wanted';
