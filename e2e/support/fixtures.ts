import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../test/support/test-server';
import { PHONE } from './browser';

export { expect };

/** `server` is the real one, serving the built app. Any console error fails the test. */
export const test = base.extend({
	server: [
		// oxlint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
		async ({}, use) => {
			const server = await startTestServer({ webDir: 'dist/web', liftRateLimits: true });
			await use(server);
			await server.close();
		},
		{ scope: 'worker' },
	],
	baseURL: ({ server }, use) => use(server.url),

	/** A test that provokes a console error adds its pattern to `expected`. */
	consoleErrors: [
		async ({ context }, use) => {
			const seen = [];
			const watch = (watched) => {
				watched.on(
					'console',
					(message) => message.type() === 'error' && seen.push(message.text())
				);
				watched.on('weberror', (failure) => seen.push(String(failure.error())));
			};
			const expected = [];
			watch(context);
			await use({ watch, expected });
			expect(seen.filter((text) => !expected.some((pattern) => pattern.test(text)))).toEqual(
				[]
			);
		},
		{ auto: true },
	],

	/** Opens a page that shares nothing with the first. */
	anotherPhone: async ({ browser, baseURL, consoleErrors }, use) => {
		const contexts = [];
		await use(async (options = {}) => {
			const context = await browser.newContext({ ...PHONE, baseURL, ...options });
			consoleErrors.watch(context);
			contexts.push(context);
			return context.newPage();
		});
		for (const context of contexts) await context.close();
	},
});
