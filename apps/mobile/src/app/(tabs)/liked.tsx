export { LikedScreen as default } from '@/features/items';
