export { CookScreen as default } from '@/pages/cook/ui/cook-screen';
