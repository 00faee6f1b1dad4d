import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

/** Stands in for the Socket.IO client. The test plays the server through the `simulate` methods. */
export class FakeSocket {
  connected = false;
  /** The options of the app's latest connection, including its `token`. */
  options = undefined;
  heartbeat = 'fast';
  isPingOverdue = false;
  connectAttemptCount = 0;
  emitter = new EventEmitter().setMaxListeners(0);

  emit = jest.fn();

  on(event, listener) {
    this.emitter.on(event, listener);
    return this;
  }

  off(event, listener) {
    this.emitter.off(event, listener);
    return this;
  }

  createConnection = (options) => {
    this.options = options;
    return {
      socket: this,
      connect: () => {
        this.connectAttemptCount += 1;
      },
      setHeartbeat: (heartbeat) => {
        this.heartbeat = heartbeat;
      },
      isPingOverdue: () => this.isPingOverdue,
      disconnect: () => {
        this.connected = false;
      },
    };
  };

  async simulateEvent(event, ...payload) {
    await act(async () => this.emitter.emit(event, ...payload));
  }

  async simulateConnect() {
    this.connected = true;
    await this.simulateEvent('connect');
  }

  async simulateDisconnect() {
    this.connected = false;
    await this.simulateEvent('disconnect', 'transport close');
  }

  async simulateRejectedToken() {
    await act(async () => this.options.onUnauthenticated());
  }
}
