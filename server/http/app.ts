import { type Context, Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

import { ERROR_STATUS } from '../../src/domain/sync-contract';
import { ApiError } from '../api-error';
import { logFault } from '../log';
import { type ApiOptions, apiRoutes } from './api';
import { webRoutes } from './web';

const SELF = "'self'";
const NONE = "'none'";

const SECURITY_HEADERS = secureHeaders({
	contentSecurityPolicy: {
		defaultSrc: [SELF],
		connectSrc: [SELF],
		// The device's database is SQLite compiled to wasm, in a worker.
		scriptSrc: [SELF, "'wasm-unsafe-eval'"],
		workerSrc: [SELF],
		// React Native for Web writes its styles at run time.
		styleSrc: [SELF, "'unsafe-inline'"],
		imgSrc: [SELF, 'data:', 'blob:'],
		objectSrc: [NONE],
		baseUri: [NONE],
		formAction: [SELF],
		frameAncestors: [NONE],
	},
	// Not for subdomains: they may be another service's.
	strictTransportSecurity: 'max-age=15552000',
	xFrameOptions: 'DENY',
});

function refuse(c: Context, { code, headers }: ApiError): Response {
	if (code === 'unauthorized') c.header('WWW-Authenticate', 'Bearer');
	return c.json({ error: code }, ERROR_STATUS[code], headers);
}

export function createApp({ webDir, ...api }: ApiOptions & { webDir?: string }): Hono {
	const app = new Hono()
		.use(SECURITY_HEADERS, compress(), async (c, next) => {
			await next();
			if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
		})
		.route('/', apiRoutes(api))
		.notFound((c) => refuse(c, new ApiError('not_found')))
		.onError((error, c) => {
			if (error instanceof ApiError) return refuse(c, error);
			logFault(`${c.req.method} ${new URL(c.req.url).pathname}`, error);
			return refuse(c, new ApiError('server_error'));
		});
	return webDir ? app.route('/', webRoutes(webDir)) : app;
}
