import type { AppLink } from '../../src/shared/links/app-link';
import type { CreateAction } from '../../src/shared/voice';

/** `screen` is also the shortcut's id, which Google Assistant passes back as `feature`. */
export const STATIC_SHORTCUTS = [
  { action: 'startRecipe', screen: 'describe' },
  { action: 'importLink', screen: 'import' },
  { action: 'useIngredients', screen: 'ingredients' },
] as const satisfies { action: CreateAction; screen: AppLink['screen'] }[];

export type StaticShortcut = (typeof STATIC_SHORTCUTS)[number];
