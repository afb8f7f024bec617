export { ForgotPasswordScreen as default } from '@/features/settings';
