import { once } from 'node:events';
import type { AddressInfo, ListenOptions, Server } from 'node:net';

/** Returns the bound port, which the system chooses if `options.port` is 0. */
export async function listenOnPort(server: Server, options: ListenOptions): Promise<number> {
  await once(server.listen(options), 'listening');
  return (server.address() as AddressInfo).port;
}
