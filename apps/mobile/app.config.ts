import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import promptTranslations from './src/generated/messages/permission-prompts.json';

// Expo cannot import the TypeScript of @foyer/design-tokens here. A test keeps these equal to it.
const COLORS = { accent: '#C2402F', lightBackground: '#FFF8F4', darkBackground: '#0C1626' };

const CALENDAR_DESCRIPTION = /* i18n */ 'Foyer adds the events that you choose to your calendar.';
// Never shown. expo-calendar links the Reminders API, for which the App Store requires one.
const REMINDERS_DESCRIPTION = 'Foyer only adds calendar events, and doesn’t use your reminders.';

// iOS shows one description per permission, so each names every feature that uses it.
const USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription:
    /* i18n */ 'Foyer uses the camera to scan invite and event check-in codes, and to take photos for maintenance requests.',
  NSLocalNetworkUsageDescription:
    /* i18n */ 'Foyer connects directly to the entrance kiosk when you’re on the same network.',
  NSMicrophoneUsageDescription:
    /* i18n */ 'Foyer uses the microphone so that you can talk to visitors at the entrance.',
  NSPhotoLibraryUsageDescription:
    /* i18n */ 'Foyer uses the photos and videos that you choose for maintenance requests and community posts.',
  NSBluetoothAlwaysUsageDescription:
    /* i18n */ 'Foyer uses Bluetooth to open your doors hands-free and when you’re offline.',
  NSLocationWhenInUseUsageDescription:
    /* i18n */ 'Auto-unlock needs this to notice when you’re at a door. Foyer never reads your position.',
  NSCalendarsUsageDescription: CALENDAR_DESCRIPTION,
  NSCalendarsFullAccessUsageDescription: CALENDAR_DESCRIPTION,
};

const VARIANTS = {
  development: { name: 'Foyer Dev', applicationIdSuffix: '.dev', scheme: 'foyer-dev' },
  release: { name: 'Foyer', applicationIdSuffix: '', scheme: 'foyer' },
};
type VariantName = keyof typeof VARIANTS;

function readVariantName(): VariantName {
  const value = process.env.FOYER_VARIANT || 'development';
  if (value === 'development' || value === 'release') return value;
  throw new Error(`FOYER_VARIANT must be "development" or "release", got "${value}"`);
}

/** Without it, the app asks its user for the server. */
function readApiUrl(variantName: VariantName): string | undefined {
  const value = process.env.FOYER_API_URL?.trim() ?? '';
  if (value === '') return undefined;

  const protocols = variantName === 'release' ? ['https:'] : ['http:', 'https:'];
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (url && protocols.includes(url.protocol)) return url.origin;
  throw new Error(
    `FOYER_API_URL must be an ${protocols.join(' or ')} URL in a ${variantName} build, got "${value}"`,
  );
}

/** The token ships inside the app. The error omits its value, which may be a secret token. */
function readMapboxToken(): string | undefined {
  const value = process.env.MAPBOX_TOKEN?.trim() || undefined;
  if (value === undefined || value.startsWith('pk.')) return value;
  throw new Error('MAPBOX_TOKEN must be a public token, which starts with "pk."');
}

/** Android words its permission prompts itself. */
function translateUsageDescriptions(): ExpoConfig['locales'] {
  const locales: ExpoConfig['locales'] = { en: { ios: USAGE_DESCRIPTIONS } };
  for (const [locale, translations] of Object.entries<Record<string, string>>(promptTranslations)) {
    const descriptions = Object.entries(USAGE_DESCRIPTIONS).map(([key, text]) => [
      key,
      translations[text] || text,
    ]);
    locales[locale] = { ios: Object.fromEntries(descriptions) };
  }
  return locales;
}

export default function createAppConfig(): ExpoConfig {
  const variantName = readVariantName();
  const { name, applicationIdSuffix, scheme } = VARIANTS[variantName];
  const applicationId = `${process.env.FOYER_APPLICATION_ID || 'app.foyer.mobile'}${applicationIdSuffix}`;
  const buildNumber = Number(process.env.FOYER_BUILD_NUMBER || 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(
      `FOYER_BUILD_NUMBER must be a positive integer, got "${process.env.FOYER_BUILD_NUMBER}"`,
    );
  }

  return {
    name,
    slug: 'foyer',
    scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: translateUsageDescriptions(),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      infoPlist: {
        // An accepted call continues while the screen is locked.
        UIBackgroundModes: ['audio'],
        // WebRTC tries the kiosk's local address first.
        NSLocalNetworkUsageDescription: USAGE_DESCRIPTIONS.NSLocalNetworkUsageDescription,
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      // A backup would copy the cached profile and doors off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: COLORS.accent,
      },
      permissions: ['android.permission.VIBRATE'],
      blockedPermissions: [
        // Android 14 introduced it, and the service has the type "location" only before Android 12.
        'android.permission.FOREGROUND_SERVICE_LOCATION',
        // The system's form for a new event needs neither.
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        ...(variantName === 'release' ? ['android.permission.SYSTEM_ALERT_WINDOW'] : []),
      ],
    },
    plugins: [
      // Built with Xcode 27, an app without scene support stops at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-router', { sitemap: false }],
      ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
      // Changes run in reverse order, so this plugin must precede expo-notifications.
      './plugins/without-push-entitlement',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-calendar',
        {
          calendarPermission: CALENDAR_DESCRIPTION,
          remindersPermission: REMINDERS_DESCRIPTION,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: USAGE_DESCRIPTIONS.NSCameraUsageDescription,
          microphonePermission: USAGE_DESCRIPTIONS.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: USAGE_DESCRIPTIONS.NSCameraUsageDescription,
          microphonePermission: USAGE_DESCRIPTIONS.NSMicrophoneUsageDescription,
          photosPermission: USAGE_DESCRIPTIONS.NSPhotoLibraryUsageDescription,
        },
      ],
      [
        '@config-plugins/react-native-webrtc',
        {
          cameraPermission: USAGE_DESCRIPTIONS.NSCameraUsageDescription,
          microphonePermission: USAGE_DESCRIPTIONS.NSMicrophoneUsageDescription,
        },
      ],
      '@rnmapbox/maps',
      ['./plugins/with-ble', USAGE_DESCRIPTIONS],
      ['expo-localization', { supportedLocales: ['en', ...Object.keys(promptTranslations)] }],
      [
        'react-native-notify-kit',
        {
          android: {
            foregroundService: {
              types: ['connectedDevice', 'dataSync', 'location', 'microphone', 'specialUse'],
              specialUseSubtype:
                'Keeps a connection to the building’s own server, so that door intercom calls ring',
            },
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 96,
          backgroundColor: COLORS.lightBackground,
          dark: {
            image: './assets/splash-icon.png',
            backgroundColor: COLORS.darkBackground,
          },
        },
      ],
    ],
    extra: {
      apiUrl: readApiUrl(variantName),
      bugsnagApiKey: process.env.BUGSNAG_API_KEY || undefined,
      mapboxToken: readMapboxToken(),
    },
  };
}
