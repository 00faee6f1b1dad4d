import { createApiClient, unwrapResponse } from '@foyer/api-client/client';
import { Button, FormScreen, Row, RowGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import type { ApiTransport } from '../../adapters/api-transport';
import { AuthHeader } from '../auth/auth-header';
import { getServerHost } from './server-address';
import { selectServer } from './server-selection';

const NO_SERVER_MESSAGE =
  /* i18n */ 'Foyer didn’t answer there. Check the address and your connection.';

async function assertFoyerServer({ fetch }: ApiTransport, origin: string): Promise<void> {
  const { status } = await unwrapResponse(createApiClient({ origin, fetch }).GET('/api/v1/health'));
  if (status !== 'ok') throw new Error(`status of ${origin} must be "ok", got "${status}"`);
}

interface ServerConfirmationProps {
  origin: string;
  isPressGuarded: boolean;
  onCancel: () => void;
}

/** Nothing is sent to `origin` before the user has agreed. */
export function ServerConfirmation({
  origin,
  isPressGuarded,
  onCancel,
}: ServerConfirmationProps): ReactElement {
  const { i18n } = useLingui();
  const { apiTransport } = useAdapters();
  const serverCheck = useMutation({
    mutationFn: () => assertFoyerServer(apiTransport, origin),
    meta: { hasInlineError: true },
  });

  return (
    <FormScreen
      submitLabel={i18n.t('Connect')}
      onSubmit={() => serverCheck.mutate(undefined, { onSuccess: () => selectServer(origin) })}
      isSubmitting={serverCheck.isPending}
      isSubmitDisabled={isPressGuarded}
      error={serverCheck.isError ? i18n.t(NO_SERVER_MESSAGE) : undefined}
      hasNativeHeader={false}
    >
      <AuthHeader
        title={i18n.t('Is this your building’s address?')}
        subtitle={i18n.t('Connect only if you got it from your building’s management.')}
      />
      <RowGroup>
        <Row title={getServerHost(origin)} icon="globe-outline" tone="neutral" />
      </RowGroup>
      <Button variant="ghost" label={i18n.t('Use another address')} onPress={onCancel} />
    </FormScreen>
  );
}
