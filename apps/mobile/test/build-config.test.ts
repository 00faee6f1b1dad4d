import { COLOR_SCHEMES } from '@foyer/design-tokens';
import createAppConfig from '../app.config';

function createConfig(environment) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig();
  } finally {
    replacedEnvironment.restore();
  }
}

describe('app config', () => {
  it('gives the variants different application ids, so that both can be installed', () => {
    const release = createConfig({ FOYER_VARIANT: 'release', FOYER_API_URL: 'https://foyer.test' });

    expect(release.android.package).toBe('app.foyer.mobile');
    expect(createConfig({}).android.package).toBe('app.foyer.mobile.dev');
  });

  it('reduces the API address to its origin', () => {
    const config = createConfig({ FOYER_API_URL: ' https://Foyer.test/api/v1/ ' });

    expect(config.extra.apiUrl).toBe('https://foyer.test');
  });

  it('fixes no server in a release build without FOYER_API_URL', () => {
    expect(createConfig({ FOYER_VARIANT: 'release' }).extra.apiUrl).toBeUndefined();
  });

  it.each(['http://foyer.test', 'foyer.test'])('refuses "%s" in a release build', (apiUrl) => {
    expect(() => createConfig({ FOYER_VARIANT: 'release', FOYER_API_URL: apiUrl })).toThrow(
      `FOYER_API_URL must be an https: URL in a release build, got "${apiUrl}"`,
    );
  });

  it('uses the design tokens’ colours for the icon and the splash screen', () => {
    const { android, plugins } = createConfig({});
    const [, splashScreen] = plugins.find(([name]) => name === 'expo-splash-screen');

    expect(android.adaptiveIcon.backgroundColor).toBe(COLOR_SCHEMES.light.accent);
    expect(splashScreen.backgroundColor).toBe(COLOR_SCHEMES.light.background);
    expect(splashScreen.dark.backgroundColor).toBe(COLOR_SCHEMES.dark.background);
  });
});
