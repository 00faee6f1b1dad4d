const { withAndroidManifest, withPlugins } = require('expo/config-plugins');

/** react-native-ble-plx repeats expo-location's permissions with a conflicting maxSdkVersion. */
function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return manifestConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>} */
module.exports = function withBle(config, usageDescriptions) {
  return withPlugins(config, [
    // Manifest changes run in reverse order, so this one sees those of the libraries.
    withoutDuplicateLocationPermissions,
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: usageDescriptions.NSBluetoothAlwaysUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links CoreMotion, for which the App Store expects a description.
        motionUsagePermission: 'Foyer doesn’t use your motion activity.',
      },
    ],
  ]);
};
