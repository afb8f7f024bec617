export { StillAvailableScreen as default } from '@/features/items';
