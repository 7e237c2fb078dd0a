import { defineConfig } from '@playwright/test';

import { BROWSER, PHONE } from './e2e/support/browser';

export default defineConfig({
	testDir: 'e2e',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	// A test that passes only on a retry is reported as flaky.
	retries: process.env.CI ? 2 : 0,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
