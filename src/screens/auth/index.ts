export { SignInScreen } from './SignInScreen';
export { UnconfiguredScreen } from './UnconfiguredScreen';
