export { AskScreen as default } from '@/features/wanted';
