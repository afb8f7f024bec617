export { EditItemScreen as default } from '@/features/editor';
