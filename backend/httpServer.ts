import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

const SHUTDOWN_TIMEOUT_MILLISECONDS = 10_000;

/** Resolves to the port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  server: Server,
  port: number,
  host: string,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and waits, up to a timeout, for the requests in progress. */
export async function closeServer(server: Server): Promise<void> {
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MILLISECONDS,
  );
  // Ends a kept-alive connection as soon as its current response is sent.
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
  clearTimeout(timeout);
}
