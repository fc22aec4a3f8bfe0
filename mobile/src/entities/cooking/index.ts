export {
  type CookingProgress,
  cookingStore,
  resetCookingProgress,
  updateCookingProgress,
  useCookingProgress,
} from './store/cooking-store';
