export { SignInScreen as SignInRoute } from '@/components/pages/account/SignInScreen';
