export { PrivacyScreen as default } from '@/pages/privacy/ui/privacy-screen';
