export { VerifyEmailScreen as VerifyEmailRoute } from '@/components/pages/account/VerifyEmailScreen';
