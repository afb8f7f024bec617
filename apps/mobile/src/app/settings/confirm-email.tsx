export { ConfirmEmailScreen as default } from '@/features/settings';
