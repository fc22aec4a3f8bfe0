export { RecipeScreen as default } from '@/pages/recipe/ui/recipe-screen';
