import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withPlugins } from 'expo/config-plugins';

/** react-native-ble-plx repeats expo-location's permissions with a conflicting maxSdkVersion. */
function withoutDuplicateLocationPermissions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return manifestConfig;
  });
}

export default function withBle(
  config: ExpoConfig,
  usageDescriptions: Record<string, string>,
): ExpoConfig {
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
}
