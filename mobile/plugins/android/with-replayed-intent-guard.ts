import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/** Stops a restored MainActivity from delivering the link or share that first started it. */
export const withReplayedIntentGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tamarindo-replayed-intent',
      comment: '//',
      src: modConfig.modResults.contents,
      newSrc: '    expo.modules.tamarindosystem.discardReplayedIntent(this, savedInstanceState)',
      anchor: /super\.onCreate\(null\)/,
      offset: 0,
    }).contents;
    return modConfig;
  });
