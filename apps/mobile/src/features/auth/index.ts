export { confirmSignOut } from './confirm-sign-out';
export { FacebookReturnScreen } from './FacebookReturnScreen';
export { emailInput, FormScreen, nameInput, newPasswordInput } from './FormScreen';
export { leaveForStart } from './leave-for-start';
export { LegalLinks } from './LegalLinks';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { typedEmail } from './typed-email';
export { WelcomeScreen } from './WelcomeScreen';
