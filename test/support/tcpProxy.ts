import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

export interface TcpProxy {
  /** The loopback port that forwards to `targetPort`. */
  port: number;
  /** Destroys the open connections and resets new ones until `reconnect` is called. */
  disconnect(): void;
  reconnect(): void;
  close(): Promise<void>;
}

/** Starts a proxy to `targetPort` on loopback, so that a test can take one client offline. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const openSockets = new Set<Socket>();
  let isConnected = true;

  function forwardData(source: Socket, destination: Socket): void {
    openSockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => openSockets.delete(source));
  }

  function disconnect(): void {
    isConnected = false;
    openSockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isConnected) {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
