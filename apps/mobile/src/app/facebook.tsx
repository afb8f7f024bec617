export { FacebookReturnScreen as default } from '@/features/auth';
