import type { SocketHandlers, SocketTransport } from '@/adapters/socket';

interface FakeConnection extends SocketHandlers {
  url: string;
  sentFrames: string[];
  isClosedByClient: boolean;
}

/** A socket transport for tests, which call a connection's handlers as the network would. */
export class FakeSocketServer {
  readonly connections: FakeConnection[] = [];

  getLastConnection(): FakeConnection {
    const connection = this.connections.at(-1);
    if (!connection) throw new Error('No socket has been opened.');
    return connection;
  }

  transport: SocketTransport = (url, handlers) => {
    const connection: FakeConnection = {
      ...handlers,
      url,
      sentFrames: [],
      isClosedByClient: false,
    };
    this.connections.push(connection);
    return {
      send: (text) => void connection.sentFrames.push(text),
      close: () => void (connection.isClosedByClient = true),
    };
  };
}
