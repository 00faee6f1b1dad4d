import { parseInviteLink } from '@foyer/contracts/invite-links';
import { usePressGuard } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { setPendingInvite, usePendingInvite } from '../invites/pending-invite';
import { AddressForm } from './address-form';
import { parseServerOrigin } from './server-address';
import { ServerConfirmation } from './server-confirmation';

/** The first screen of a build without a fixed origin. */
export function ServerScreen(): ReactElement {
  const invite = usePendingInvite();
  const [address, setAddress] = useState('');
  const [isAddressSubmitted, setIsAddressSubmitted] = useState(false);
  const origin = parseServerOrigin(invite?.origin ?? (isAddressSubmitted ? address : ''));
  // Connect takes the position of Continue.
  const isPressGuarded = usePressGuard(origin);

  function submitAddress(text: string): void {
    setPendingInvite(parseInviteLink(text));
    setAddress(text);
    setIsAddressSubmitted(true);
  }

  function editAddress(): void {
    setPendingInvite(null);
    setIsAddressSubmitted(false);
  }

  if (!origin) return <AddressForm initialAddress={address} onSubmit={submitAddress} />;
  return (
    <ServerConfirmation
      key={origin}
      origin={origin}
      isPressGuarded={isPressGuarded}
      onCancel={editAddress}
    />
  );
}
