export { ImportScreen as default } from '@/pages/import/ui/import-screen';
