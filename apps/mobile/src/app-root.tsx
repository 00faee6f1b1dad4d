import { i18n } from '@foyer/contracts/i18n';
import { InlinePickerContext, setAlertPresenter } from '@foyer/mobile-ui';
import { I18nProvider } from '@lingui/react';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { type Adapters, AdaptersContext } from './adapters/adapters';
import { routeContext } from './routes';

// StartupLoader hides the splash screen once the stored session has been read.
void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }): ReactElement {
  useEffect(() => setAlertPresenter(adapters.alertPresenter), [adapters]);

  return (
    <AdaptersContext value={adapters}>
      <InlinePickerContext value={adapters.InlinePicker}>
        <I18nProvider i18n={i18n}>
          <ExpoRoot context={routeContext} />
        </I18nProvider>
      </InlinePickerContext>
    </AdaptersContext>
  );
}
