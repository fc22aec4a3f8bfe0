import type { XML } from 'expo/config-plugins';

import { APP_SCHEME, buildAppLink } from '../../src/shared/links/app-link';
import type { BuildSettings } from '../build-settings';
import { STATIC_SHORTCUTS, type StaticShortcut } from './static-shortcuts';

const VIEW_ACTION = 'android.intent.action.VIEW';
const TRAMPOLINE_ACTIVITY = 'expo.modules.tamarindosystem.ShortcutTrampolineActivity';

interface Capability {
  name: string;
  parameterName: string;
  url: string;
  /** The query key under which the parameter's value is appended to `url`. */
  queryKey: string;
}

const OPEN_FEATURE: Capability = {
  name: 'actions.intent.OPEN_APP_FEATURE',
  parameterName: 'feature',
  url: `${APP_SCHEME}://open`,
  queryKey: 'feature',
};

const SEARCH: Capability = {
  name: 'actions.intent.GET_THING',
  parameterName: 'thing.name',
  url: buildAppLink({ screen: 'search' }),
  queryKey: 'text',
};

function buildCapabilityIntent(urlTemplate: string): XML.XMLObject {
  return {
    $: { 'android:action': VIEW_ACTION },
    'url-template': { $: { 'android:value': urlTemplate } },
  };
}

function buildCapability({ name, parameterName, url, queryKey }: Capability): XML.XMLObject {
  const parameter = {
    $: { 'android:name': parameterName, 'android:key': queryKey, 'android:required': 'true' },
  };
  return {
    $: { 'android:name': name },
    // Google requires a fallback intent that needs no parameter.
    intent: [
      { ...buildCapabilityIntent(`${url}{?${queryKey}}`), parameter },
      buildCapabilityIntent(url),
    ],
  };
}

function buildFeatureBinding({ screen }: StaticShortcut): XML.XMLObject {
  return {
    $: { 'android:key': OPEN_FEATURE.name },
    'parameter-binding': {
      $: {
        'android:key': OPEN_FEATURE.parameterName,
        'android:value': `@array/shortcut_${screen}_synonyms`,
      },
    },
  };
}

function buildShortcut(shortcut: StaticShortcut, settings: BuildSettings): XML.XMLObject {
  const { screen } = shortcut;
  return {
    $: {
      'android:shortcutId': screen,
      'android:icon': `@drawable/shortcut_${screen}`,
      'android:shortcutShortLabel': `@string/shortcut_${screen}_short`,
      'android:shortcutLongLabel': `@string/shortcut_${screen}_long`,
    },
    intent: {
      $: {
        'android:action': VIEW_ACTION,
        'android:data': buildAppLink({ screen }),
        'android:targetPackage': settings.bundleId,
        'android:targetClass': TRAMPOLINE_ACTIVITY,
      },
    },
    'capability-binding': settings.hasAppActions ? [buildFeatureBinding(shortcut)] : [],
  };
}

export function buildShortcutsXml(settings: BuildSettings): XML.XMLObject {
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: settings.hasAppActions ? [OPEN_FEATURE, SEARCH].map(buildCapability) : [],
      shortcut: STATIC_SHORTCUTS.map((shortcut) => buildShortcut(shortcut, settings)),
    },
  };
}
