import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** One IPv6 subscriber holds a whole /64, so it counts as one address. */
function subscriberOf(address: string): string {
	// Some proxies add the port, and a dual-stack socket writes IPv4 as ::ffff:a.b.c.d.
	const ipv4 = /(\d+(?:\.\d+){3})(?::\d+)?$/.exec(address)?.[1];
	if (ipv4) return ipv4;
	const bare = address.replace(/^\[(.*)\](?::\d+)?$/, '$1');
	if (!isIPv6(bare)) return address;
	const [head = [], tail = []] = bare.split('::').map((half) => half.split(':'));
	const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
	const prefix = [...head, ...zeros, ...tail].slice(0, 4);
	return prefix.map((group) => parseInt(group || '0', 16)).join(':');
}

/** Each trusted proxy appends its peer to X-Forwarded-For. Anything before that is the caller's. */
export function clientAddress(c: Context, trustedProxies: number): string {
	const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
	const peer = getConnInfo(c).remote.address ?? '';
	return subscriberOf(([...forwarded, peer].at(-1 - trustedProxies) ?? peer).trim());
}
