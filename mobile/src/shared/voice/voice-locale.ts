/** The actions that are App Shortcuts on iOS, in the order in which the guide lists them. */
export const SHORTCUT_ACTIONS = [
  'startRecipe',
  'describeDish',
  'useIngredients',
  'importLink',
  'search',
  'openRecipe',
  'cookRecipe',
] as const;
export type ShortcutAction = (typeof SHORTCUT_ACTIONS)[number];

/** The system handles `open` by the app's name alone. */
export type VoiceAction = 'open' | ShortcutAction;

/** The three ways to create, which are launcher shortcuts and App Actions features on Android. */
export type CreateAction = 'startRecipe' | 'useIngredients' | 'importLink';

interface OtherName {
  name: string;
  /** A sounds-like spelling in the locale's own orthography. */
  hint: string;
}

type ThreePhrases = readonly [string, string, string];

/** Two phrases with `{recipe}`, then one without, after which Siri asks which recipe. */
type RecipePhrases = ThreePhrases;

/**
 * Every phrase holds `{app}`. iOS translates by key, so the lists have the same length in every
 * language. The guide shows the first of each.
 */
interface Phrases extends Record<VoiceAction, readonly [string, ...string[]]> {
  startRecipe: readonly [string, string, string, string];
  describeDish: ThreePhrases;
  useIngredients: ThreePhrases;
  importLink: ThreePhrases;
  search: ThreePhrases;
  openRecipe: RecipePhrases;
  cookRecipe: RecipePhrases;
}

interface AppActionsVocabulary {
  /** Synonyms for the `feature` parameter of `OPEN_APP_FEATURE`. */
  featureNames: Record<CreateAction, readonly string[]>;
  /** Examples in Google's own grammar. `search` exists only where `GET_THING` does. */
  examples: Record<CreateAction, string> & { search?: string };
}

export interface VoiceLocale {
  displayName: string;
  /** Android has no name synonyms, so this is in the script that speech is transcribed to. */
  androidLabel: string;
  /** `CFBundleSpokenName`, which VoiceOver reads too. */
  spokenName: string;
  /** How the guide tells a reader to say the name. */
  pronunciation: string;
  /** iOS refuses to install an app that has a fourth. */
  otherNames: readonly [OtherName, OtherName, OtherName];
  phrases: Phrases;
  titles: Record<ShortcutAction, string>;
  parameterLabels: Record<'dish' | 'ingredients' | 'link' | 'query' | 'recipe', string>;
  questions: Record<'dish' | 'ingredients' | 'query' | 'recipe', string>;
  /** Launchers show about ten characters. */
  shortLabels: Record<CreateAction, string>;
  /** Shown by Android for a pinned shortcut whose recipe has left the index. */
  recipeUnavailable: string;
  /** Present only for the languages that Google's built-in intents cover. */
  appActions?: AppActionsVocabulary;
}
