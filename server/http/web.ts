import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Expo puts a digest of the content in the name of every bundle and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
/** A missing file or a mistyped call must fail, not receive the page. */
const NOT_A_SCREEN = /^\/(auth|sync|_expo|assets)\/|\.\w+$/;

export function webRoutes(root: string) {
	const page = serveStatic({ root, path: 'index.html' });
	return new Hono().get(
		'*',
		async (c, next) => {
			await next();
			if (!c.res.ok) return;
			const hashed = HASHED_FILE.test(c.req.path);
			c.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
		},
		serveStatic({ root }),
		(c, next) => (NOT_A_SCREEN.test(c.req.path) ? next() : page(c, next))
	);
}
