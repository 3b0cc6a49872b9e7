import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** On Android, AsyncStorage refuses every write once its database reaches 6 MB. */
export const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
