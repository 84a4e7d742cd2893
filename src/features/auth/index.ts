export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
