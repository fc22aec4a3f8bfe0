import { serverClock } from '@/shared/api';

import { RecipeRepository } from './recipe-repository';

export const recipeRepository = new RecipeRepository(serverClock.getTime);
