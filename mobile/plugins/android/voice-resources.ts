import { XML } from 'expo/config-plugins';

import type { VoiceLocale } from '../../src/shared/voice';
import { STATIC_SHORTCUTS } from './static-shortcuts';

function buildString(name: string, value: string): XML.XMLObject {
  return { $: { name }, _: value };
}

/** Expo defines the default `app_name` itself, so only a translation includes it. */
export function buildVoiceResources(
  locale: VoiceLocale,
  { includeAppName }: { includeAppName: boolean },
): XML.XMLObject {
  const labels = STATIC_SHORTCUTS.flatMap(({ action, screen }) => [
    buildString(`shortcut_${screen}_short`, locale.shortLabels[action]),
    buildString(`shortcut_${screen}_long`, locale.titles[action]),
  ]);
  return {
    resources: {
      string: includeAppName ? [buildString('app_name', locale.androidLabel), ...labels] : labels,
      'string-array': STATIC_SHORTCUTS.map(({ action, screen }) => ({
        $: { name: `shortcut_${screen}_synonyms` },
        item: (locale.appActions?.featureNames[action] ?? [locale.titles[action]]).map(
          XML.escapeAndroidString,
        ),
      })),
    },
  };
}
