import RegisterScreen from '../../screens/accounts/RegisterScreen';
import SignInCodeScreen from '../../screens/accounts/SignInCodeScreen';
import SignInScreen from '../../screens/accounts/SignInScreen';
import WelcomeScreen from '../../screens/accounts/WelcomeScreen';
import { SIGNED_OUT } from '../../utils/roles';

export const accountsRoutes = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', roles: [SIGNED_OUT] },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', roles: [SIGNED_OUT] },
  { name: 'Register', component: RegisterScreen, roles: [SIGNED_OUT] },
  { name: 'SignInCode', component: SignInCodeScreen, roles: [SIGNED_OUT] },
];
