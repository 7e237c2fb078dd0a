import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { getRequestListener } from '@hono/node-server';

export async function listen(
	fetch: Parameters<typeof getRequestListener>[0],
	host: string,
	port: number
) {
	const server = createServer(getRequestListener(fetch));
	await once(server.listen(port, host), 'listening');
	const bound = (server.address() as AddressInfo).port;
	return {
		url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
		/** Lets running requests finish for `grace` milliseconds, then drops them. */
		async close(grace: number): Promise<void> {
			const cutOff = setTimeout(() => server.closeAllConnections(), grace);
			await once(server.close(), 'close');
			clearTimeout(cutOff);
		},
	};
}
