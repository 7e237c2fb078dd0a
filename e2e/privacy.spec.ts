import { existsSync, readdirSync } from 'node:fs';

import { signIn } from './support/account-steps';
import { readFiles } from './support/browser-files';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	addTransaction,
	button,
	dialog,
	field,
	heading,
	openSettings,
	openTab,
	row,
	startAsGuest,
	text,
} from './support/steps';
import { MERCHANT, SALARY, tour } from './support/tour';

const SECRETS = new RegExp(`${MERCHANT.split(' ')[0]}|\\b${SALARY}\\b|987\\.65|4,321`, 'i');
const NOT_FOR_GUESTS = ['/+not-found', '/settings/account'];

/** Each file in app/, as its address. */
const ROUTES = readdirSync('app', { recursive: true })
	.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
	.map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, '').replace(/\/?index$/, '')}`);

const webStorage = (page) =>
	page.evaluate(() => [localStorage, sessionStorage].flatMap(Object.entries));
const holdsText = (files, pattern) =>
	files.some(({ bytes }) => pattern.test(bytes.toString('latin1')));

async function deleteAll(page) {
	await button(page, 'Delete all local data').click();
	await button(page, 'Delete everything').click();
	await expect(button(page, 'Continue as guest')).toBeVisible();
}

test("a guest's whole visit requests only the app's own files, and leaks nothing", async ({
	page,
	context,
	baseURL,
}) => {
	const requests = [];
	const outsideDatabase = [];
	const visited = new Set();
	context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
	page.on('websocket', (socket) => requests.push(`SOCKET ${socket.url()}`));
	context.on('console', (message) => outsideDatabase.push(message.text()));
	// The address changes a moment after the screen does.
	page.on('framenavigated', (frame) =>
		visited.add(new URL(frame.url()).pathname.replace(/[0-9a-f-]{36}/, '[id]'))
	);

	await tour(page, async () => {
		const history = await page.evaluate(() => [document.title, window.history.state]);
		outsideDatabase.push(page.url(), JSON.stringify([history, await webStorage(page)]));
	});

	const isOwnFile = (request) =>
		request.startsWith(`GET ${baseURL}/`) &&
		existsSync(`dist/web${decodeURIComponent(request.slice(`GET ${baseURL}`.length))}`);
	expect(requests.filter((request) => !isOwnFile(request))).toEqual([]);
	// SQLite's worker fetches this, so workers' requests are seen too.
	expect(requests.join()).toContain('.wasm');
	expect(outsideDatabase.filter((entry) => SECRETS.test(entry))).toEqual([]);
	expect(await context.cookies()).toEqual([]);
	// A new screen fails here until the tour visits it.
	expect(new Set(ROUTES.filter((route) => !visited.has(route)))).toEqual(new Set(NOT_FOR_GUESTS));

	const files = await readFiles(page);
	expect(holdsText(files, new RegExp(MERCHANT))).toBe(true);
	expect(holdsText(files, /Available balance|4,321/)).toBe(false);
});

test.describe('in Arabic', () => {
	test.use({ locale: 'ar-SA' });

	test('every guest screen works with the network cut once the app has loaded', async ({
		page,
		context,
		consoleErrors,
	}) => {
		consoleErrors.expected.push(/ERR_INTERNET_DISCONNECTED/);
		const failed = [];
		context.on(
			'console',
			(message) => message.type() === 'error' && failed.push(message.location().url)
		);
		context.on('requestfailed', (request) => failed.push(request.url()));
		await tour(page, (name) => name === 'onboarding' && context.setOffline(true), 'ar');
		expect(await page.evaluate(() => navigator.onLine)).toBe(false);
		// Chromium asks for the tab's icon again at each change of address.
		expect(failed.filter((url) => !url.endsWith('/favicon.ico'))).toEqual([]);
	});
});

test('Delete all local data asks first, then leaves nothing on screen or in any file', async ({
	page,
}) => {
	await startAsGuest(page);
	await addExpense(page, 'Zanzibar trip', '1000');
	await addTransaction(page, { amount: '25', merchant: MERCHANT, expense: 'Zanzibar trip' });
	await openSettings(page);
	await page.getByRole('radio', { name: 'Dark' }).click();
	await button(page, 'Delete all local data').click();
	await expect(dialog(page)).toContainText('There is no other copy');
	await button(page, 'Cancel').click();
	expect(holdsText(await readFiles(page), SECRETS)).toBe(true);

	await page.goto('/transactions');
	await field(page, 'Search by merchant or amount').fill('Zanzibar');
	await expect(row(page, MERCHANT)).toBeVisible();
	await openTab(page, 'Plan');
	await openSettings(page);
	await deleteAll(page);
	expect(await page.content()).not.toMatch(SECRETS);
	await expect.poll(() => webStorage(page)).toEqual([]);
	await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

	await button(page, 'Continue as guest').click();
	await expect(heading(page, 'Plan')).toBeVisible();
	await openTab(page, 'Transactions');
	await expect(text(page, 'No transactions yet')).toBeVisible();
	await expect(field(page, 'Search by merchant or amount')).toHaveValue('');
	expect(holdsText(await readFiles(page), SECRETS)).toBe(false);
});

test('signed in, it warns of unsent changes and deletes nothing in the cloud', async ({
	page,
	context,
	server,
	consoleErrors,
}) => {
	consoleErrors.expected.push(/ERR_INTERNET_DISCONNECTED/);
	await startAsGuest(page);
	await addExpense(page, 'Groceries', '1000');
	await openSettings(page);
	await page.getByRole('button', { name: 'Sign in' }).click();
	await signIn(page, server, 'erase@example.com');
	await button(page, 'Yes').click();
	await openSettings(page);
	await expect(page.getByRole('button', { name: 'No changes waiting' })).toBeVisible();

	await context.setOffline(true);
	await field(page, 'Warning threshold').selectOption({ label: '90%' });
	await button(page, 'Delete all local data').click();
	await expect(dialog(page)).toContainText('Nothing is deleted from the cloud');
	await expect(dialog(page)).toContainText('1 change has not reached your account');
	await button(page, 'Delete everything').click();
	await expect(button(page, 'Continue as guest')).toBeVisible();
	await expect.poll(() => webStorage(page)).toEqual([]);

	await context.setOffline(false);
	await button(page, 'Sign in').click();
	await signIn(page, server, 'erase@example.com');
	await expect(row(page, 'Groceries')).toBeVisible();
});
