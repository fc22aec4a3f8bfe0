export { IntroScreen as default } from '@/pages/intro/ui/intro-screen';
