import { screen } from '@testing-library/react-native';
import { createUser } from './support/factories';
import { pressButton } from './support/interactions';
import { openRoute, relaunchApp, waitForTabs } from './support/launch-app';
import {
  findUntranslatedScreenTexts,
  renderInPseudoLocale,
  setDeviceLanguage,
} from './support/pseudo-locale';
import { renderApp } from './support/render-app';

const UPDATE_ROUTE = 'PATCH /users/me';

function renderSettings() {
  const user = createUser();
  const replies = { [UPDATE_ROUTE]: ({ body }) => Object.assign(user, body) };
  return renderApp({ path: '/settings', user, replies });
}

it('shows a form’s error in the device’s language', async () => {
  setDeviceLanguage('es-MX');
  await renderApp({ isSignedIn: false });

  await pressButton('Continuar');

  expect(await screen.findByText('Ingrese su correo o número de teléfono')).toBeOnTheScreen();
});

it('tells the API the device’s language', async () => {
  setDeviceLanguage('zh-Hans-US');

  const { api } = await renderSettings();

  expect((await api.waitForRequest(UPDATE_ROUTE)).body).toEqual({ deviceLocale: 'zh-Hans' });
});

it('keeps the language from Settings after a restart without a network', async () => {
  const { api, adapters } = await renderSettings();
  await pressButton('Español');
  await screen.findByText('Idioma');
  api.isReachable = false;

  await relaunchApp(adapters);
  await waitForTabs();
  await openRoute('/settings');

  expect(await screen.findByText('Idioma')).toBeOnTheScreen();
});

describe('in the pseudo-locale', () => {
  it.each([
    ['sign-in', { isSignedIn: false }, '继续'],
    ['code', { isSignedIn: false, path: '/code?identifier=ana@example.com' }, /ana@example\.com/],
  ])('the %s screen has no English', async (_name, options, loadedText) => {
    await renderInPseudoLocale(options);

    await screen.findAllByText(loadedText);

    expect(findUntranslatedScreenTexts()).toEqual([]);
  });
});

it('the pseudo-locale check reports English text', async () => {
  await renderApp({ isSignedIn: false });

  await screen.findByText('Continue');

  expect(findUntranslatedScreenTexts()).toContain('Welcome to Foyer');
});
