import { SHORTCUT_ACTIONS, type ShortcutAction, VOICE_CATALOGUE } from '../../src/shared/voice';

/** `typeName` is a struct in app-intents/Intents.swift, and `symbolName` an SF Symbol. */
const INTENTS: Record<ShortcutAction, { typeName: string; symbolName: string }> = {
  startRecipe: { typeName: 'StartRecipeIntent', symbolName: 'plus.circle' },
  describeDish: { typeName: 'DescribeDishIntent', symbolName: 'text.bubble' },
  useIngredients: { typeName: 'UseIngredientsIntent', symbolName: 'carrot' },
  importLink: { typeName: 'ImportLinkIntent', symbolName: 'link' },
  search: { typeName: 'SearchRecipesIntent', symbolName: 'magnifyingglass' },
  openRecipe: { typeName: 'OpenRecipeIntent', symbolName: 'book' },
  cookRecipe: { typeName: 'CookRecipeIntent', symbolName: 'frying.pan' },
};

function renderPhrase(phrase: string): string {
  return JSON.stringify(phrase)
    .replace('{app}', '\\(.applicationName)')
    .replace('{recipe}', '\\(\\.$recipe)');
}

function renderShortcut(action: ShortcutAction): string {
  const { typeName, symbolName } = INTENTS[action];
  return `    AppShortcut(
      intent: ${typeName}(),
      phrases: [
        ${VOICE_CATALOGUE.en.phrases[action].map(renderPhrase).join(',\n        ')}
      ],
      shortTitle: "titles.${action}",
      systemImageName: "${symbolName}"
    )`;
}

/** Returns Swift source. It is generated because Xcode extracts only literal phrases. */
export function renderShortcutsProvider(): string {
  return `// Generated from the voice catalogue by expo prebuild.
import AppIntents

struct TamarindoShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {
${SHORTCUT_ACTIONS.map(renderShortcut).join('\n')}
  }
}
`;
}
