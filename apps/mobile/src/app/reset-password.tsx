export { ResetPasswordScreen as default } from '@/features/settings';
