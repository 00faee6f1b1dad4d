import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Foyer preview',
  slug: 'foyer-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  extra: { apiUrl: process.env.FOYER_API_URL, router: { sitemap: false } },
};

export default config;
