import type { Namespace } from 'socket.io';
import { type Adapter, ClusterAdapter, type ClusterMessage, MessageType } from 'socket.io-adapter';
import type { SocketPubSub } from './socket-pub-sub';

/** Emitted by an adapter when any process disconnects sockets or changes their rooms. */
export const ACCESS_CHANGE_EVENT = 'access-change';

const ACCESS_CHANGE_TYPES = [
  MessageType.DISCONNECT_SOCKETS,
  MessageType.SOCKETS_JOIN,
  MessageType.SOCKETS_LEAVE,
];

/** Returns the class that Socket.IO instantiates for each namespace. */
export function createClusterAdapter(pubSub: SocketPubSub): typeof Adapter {
  return class extends ClusterAdapter {
    constructor(namespace: Namespace) {
      super(namespace);
      pubSub.on('message', (message) => {
        if (message.nsp !== namespace.name) return;
        this.emitAccessChange(message);
        this.onMessage(message);
      });
    }

    /** Resolves at once, so that delivery to local sockets never waits for PostgreSQL. */
    protected override async doPublish(message: ClusterMessage): Promise<string> {
      this.emitAccessChange(message);
      pubSub.publishMessage(message);
      // The offset serves connection state recovery, which is off.
      return '';
    }

    /** A request to every process would stall whenever one of them has been killed. */
    protected override async doPublishResponse(): Promise<void> {
      throw new Error('Acknowledgements and fetchSockets() are not supported across processes');
    }

    private emitAccessChange({ type }: ClusterMessage): void {
      if (ACCESS_CHANGE_TYPES.includes(type)) this.emit(ACCESS_CHANGE_EVENT);
    }
  };
}
