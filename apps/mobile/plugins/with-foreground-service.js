const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** react-native-background-actions declares its service without the types that Android 14 requires. */
function withServiceTypes(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      // The app uses "location" only on Android 11 and earlier, where a scan is a location access.
      'android:foregroundServiceType': 'connectedDevice|location|microphone',
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withForegroundService(config) {
  return withPlugins(config, [
    withServiceTypes,
    [
      AndroidConfig.Permissions.withPermissions,
      [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
        'android.permission.FOREGROUND_SERVICE_MICROPHONE',
        'android.permission.WAKE_LOCK',
      ],
    ],
  ]);
};
