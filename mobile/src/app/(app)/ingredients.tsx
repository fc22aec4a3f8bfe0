export { IngredientsScreen as default } from '@/pages/ingredients/ui/ingredients-screen';
