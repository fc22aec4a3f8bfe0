import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
export const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
