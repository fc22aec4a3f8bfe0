export { AboutScreen as default } from '@/pages/about/ui/about-screen';
