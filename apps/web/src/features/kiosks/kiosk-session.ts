import { type ApiClient, createApiClient, unwrapResponse } from '@foyer/api-client/client';
import { createSocketConnection, type SocketConnection } from '@foyer/api-client/socket';
import {
  KIOSK_NAMESPACE,
  type KioskToServerEvents,
  type ServerToKioskEvents,
} from '@foyer/contracts/call-sockets';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import { HEARTBEAT_INTERVAL_MS } from '@foyer/contracts/device-presence';
import { i18n } from '@foyer/contracts/i18n';
import type { KioskDirectory } from '@foyer/contracts/kiosks';
import { createStore } from 'zustand';
import { fetchLatestCall, requestHangUp } from '../visits/call-requests';
import { type PinUnlock, requestPinUnlock } from '../visits/pin-request';
import { type Callee, type CallView, VisitorCall } from '../visits/visitor-call';
import { KioskMedia, type MediaState } from './kiosk-media';

const DIRECTORY_MAX_AGE_MS = 60_000;

interface KioskState extends MediaState {
  isOffline: boolean;
  directory: KioskDirectory | null;
  doorNotice: string | null;
  call: CallView | null;
}

/** A paired kiosk's connection, directory, camera and current call. */
export class KioskSession {
  readonly store = createStore<KioskState>(() => ({
    isOffline: false,
    directory: null,
    doorNotice: null,
    cameraStream: undefined,
    hasMicrophone: true,
    call: null,
  }));
  private readonly media = new KioskMedia((mediaState) => {
    this.store.setState(mediaState);
    this.sendMediaStatus();
  });
  readonly api: ApiClient;
  private readonly connection: SocketConnection<ServerToKioskEvents, KioskToServerEvents>;
  private call: VisitorCall | undefined;
  private directoryExpiresAtMs = 0;
  private removeLanguageListener: (() => void) | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private disconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(token: string, onUnauthenticated: () => void) {
    const options = { origin: '', token, onUnauthenticated };
    this.api = createApiClient(options);
    this.connection = createSocketConnection({ ...options, namespace: KIOSK_NAMESPACE });
    this.connection.socket
      .on('connect', () => this.handleConnect())
      .on('connect_error', () => this.store.setState({ isOffline: true }))
      .on('disconnect', () => this.handleDisconnect())
      .on('call:update', (update) => this.call?.applyUpdate(update))
      .on('call:signal', (message) => this.call?.receiveSignal(message))
      .on('call:peers-removed', (removal) => this.call?.removePeers(removal))
      .on('call:reply', ({ visitId, reply }) => this.call?.showNotice(visitId, reply))
      .on('call:door-failed', ({ visitId }) => this.call?.showNotice(visitId, 'door_failed'))
      .on('call:door-opened', ({ visitId, openDurationMs }) =>
        this.call?.showOpenDoor(visitId, openDurationMs),
      );
  }

  startSession(): void {
    this.connection.connect();
    this.media.startCapture();
    this.removeLanguageListener = i18n.on('change', () => void this.refreshDoorNotice());
    this.heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  stopSession(): void {
    this.closeCall();
    this.connection.disconnect();
    this.media.stopCapture();
    this.removeLanguageListener?.();
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.disconnectTimer);
  }

  startCall(callee: Callee): void {
    this.closeCall();
    const { socket } = this.connection;
    this.call = new VisitorCall({
      callee,
      api: this.api,
      media: this.media,
      sendSignal: (message) => {
        // A buffered signal would arrive after the phone has replaced its connection.
        if (socket.connected) socket.emit('call:signal', message);
      },
      onChange: (call) => this.store.setState({ call }),
    });
  }

  closeCall(): void {
    this.call?.closeCall();
    this.call = undefined;
  }

  unlockWithPin(unlock: Omit<PinUnlock, 'photo'>): Promise<number> {
    return requestPinUnlock(this.api, { ...unlock, photo: this.media.takePhoto() });
  }

  async refreshDirectory(): Promise<void> {
    try {
      const directory = await unwrapResponse(this.api.GET('/api/v1/kiosk/directory'));
      this.directoryExpiresAtMs = Date.now() + DIRECTORY_MAX_AGE_MS;
      this.store.setState({ directory, isOffline: !this.connection.socket.connected });
    } catch {
      // The next heartbeat tries again, and until then an earlier directory still serves.
      if (!this.store.getState().directory) this.store.setState({ isOffline: true });
    }
  }

  private handleConnect(): void {
    clearTimeout(this.disconnectTimer);
    this.store.setState({ isOffline: false });
    this.directoryExpiresAtMs = 0;
    this.sendHeartbeat();
    this.sendMediaStatus();
    void this.syncCall();
  }

  private handleDisconnect(): void {
    this.store.setState({ isOffline: true });
    this.disconnectTimer = setTimeout(() => this.closeCall(), CALL_DISCONNECT_TIMEOUT_MS);
  }

  private sendHeartbeat(): void {
    if (!this.connection.socket.connected) return;
    this.connection.socket.emit('kiosk:heartbeat');
    if (Date.now() >= this.directoryExpiresAtMs) void this.refreshDirectory();
    void this.refreshDoorNotice();
  }

  private async refreshDoorNotice(): Promise<void> {
    try {
      const { notice } = await unwrapResponse(this.api.GET('/api/v1/kiosk/door-notice'));
      this.store.setState({ doorNotice: notice });
    } catch {
      // The next heartbeat tries again.
    }
  }

  private sendMediaStatus(): void {
    const { cameraStream, hasMicrophone } = this.store.getState();
    if (cameraStream === undefined || !this.connection.socket.connected) return;
    this.connection.socket.emit('kiosk:media', { hasMicrophone });
  }

  /** Catches up on the call's state, and ends a call that a reload or an outage left behind. */
  private async syncCall(): Promise<void> {
    const latestCall = await fetchLatestCall(this.api);
    if (!latestCall) return;
    const isOpen = latestCall.status === 'calling' || latestCall.status === 'connected';
    if (this.store.getState().call) await this.call?.applyUpdate(latestCall);
    else if (isOpen) await requestHangUp(this.api, latestCall.visitId);
  }
}
