import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB is too small for a large cookbook with its chat history. */
const STORAGE_SIZE_MB = 200;

export const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return modConfig;
  });
