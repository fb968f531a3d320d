import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';

const SHUTDOWN_GRACE_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and waits for requests in progress. */
  close: () => Promise<void>;
}

export async function startServer(
  app: Express,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() alone leaves a keep-alive connection open after its last response.
      const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(idleSweep);
      clearTimeout(deadline);
    },
  };
}
