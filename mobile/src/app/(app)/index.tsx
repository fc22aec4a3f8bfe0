export { MyRecipesScreen as default } from '@/pages/my-recipes/ui/my-recipes-screen';
