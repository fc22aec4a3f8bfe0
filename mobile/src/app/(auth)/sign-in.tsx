export { SignInScreen as default } from '@/pages/sign-in/ui/sign-in-screen';
