const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** react-native-background-actions declares its service without the type that Android 14 requires. */
function declareForegroundService(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== SERVICE_NAME,
  );
  const attributes = {
    'android:name': SERVICE_NAME,
    'android:exported': 'false',
    // The app uses "location" only on Android 11 and earlier, where a scan is a location access.
    'android:foregroundServiceType': 'connectedDevice|location',
  };
  application.service = [...otherServices, { $: attributes }];
}

/** react-native-ble-plx repeats expo-location's permissions with a conflicting maxSdkVersion. */
function removeDuplicateLocationPermissions({ manifest }) {
  manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
    (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
  );
}

function withBleManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    declareForegroundService(manifestConfig.modResults);
    removeDuplicateLocationPermissions(manifestConfig.modResults);
    return manifestConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withBle(config) {
  return withPlugins(config, [
    // Manifest changes run in reverse order, so this one sees those of the libraries.
    withBleManifest,
    [
      AndroidConfig.Permissions.withPermissions,
      [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
        'android.permission.WAKE_LOCK',
      ],
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Foyer uses Bluetooth to open your doors hands-free and when you’re offline.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Auto-unlock needs this to notice when you’re at a door. Foyer never reads your position.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links CoreMotion, for which the App Store expects a description.
        motionUsagePermission: 'Foyer doesn’t use your motion activity.',
      },
    ],
  ]);
};
