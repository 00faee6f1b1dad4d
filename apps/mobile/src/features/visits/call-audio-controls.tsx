import type { CallMediaState } from '@foyer/api-client/call-media-session';
import { Button } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { CallButton } from './call-button';

interface MuteButtonProps extends Pick<CallMediaState, 'audio'> {
  disabled: boolean;
}

export function MuteButton({ audio, disabled }: MuteButtonProps): ReactElement {
  const { i18n } = useLingui();
  const { callMedia } = useAdapters();
  const [isMuted, setMuted] = useState(false);
  const isSilent = isMuted || audio === 'receive_only';

  function toggleMute(): void {
    callMedia.setMuted(!isMuted);
    setMuted(!isMuted);
  }

  return (
    <CallButton
      label={isSilent ? i18n.t('Unmute') : i18n.t('Mute')}
      icon={isSilent ? 'mic-off-outline' : 'mic-outline'}
      tone={isSilent ? 'warning' : 'neutral'}
      isBusy={audio === 'starting'}
      disabled={disabled || audio === 'receive_only'}
      onPress={toggleMute}
    />
  );
}

export function SpeakerButton(): ReactElement {
  const { i18n } = useLingui();
  const { callMedia } = useAdapters();
  const [isSpeakerOn, setSpeakerOn] = useState(true);

  function toggleSpeaker(): void {
    callMedia.setSpeakerOn(!isSpeakerOn);
    setSpeakerOn(!isSpeakerOn);
  }

  return (
    <Button
      variant="secondary"
      size="small"
      label={isSpeakerOn ? i18n.t('Speaker on') : i18n.t('Speaker off')}
      icon={isSpeakerOn ? 'volume-high-outline' : 'ear-outline'}
      onPress={toggleSpeaker}
    />
  );
}
