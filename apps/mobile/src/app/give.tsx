export { GiveScreen as default } from '@/features/editor';
