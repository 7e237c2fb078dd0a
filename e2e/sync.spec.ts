import { randomUUID } from 'node:crypto';

import { signIn } from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	button,
	dialog,
	field,
	heading,
	openSettings,
	paste,
	row,
	startAsGuest,
	text,
} from './support/steps';

const FAILED_CALL = /Failed to load resource/;
const newEmail = () => `${randomUUID()}@example.com`;
const onPlan = (page) => expect(heading(page, 'Plan')).toBeVisible();
const namesIn = async (server, email) =>
	(await server.rowsOf(email, 'expense')).map(({ name }) => name).sort();

async function openSignIn(page) {
	await page.goto('/');
	await button(page, 'Sign in').click();
}

async function startSignedIn(page, server, email = newEmail()) {
	await openSignIn(page);
	await signIn(page, server, email);
	await onPlan(page);
	return email;
}

async function signInFromSettings(page, server, email) {
	await openSettings(page);
	await page.getByRole('button', { name: /^Sign in/ }).click();
	await signIn(page, server, email);
	await expect(heading(page, 'Merge local data into account?')).toBeVisible();
}

async function openAccount(page, email) {
	await openSettings(page);
	await page.getByRole('button', { name: email }).click();
}

test('check 5: a pasted transaction reaches the cloud without its text', async ({
	page,
	server,
}) => {
	const email = await startSignedIn(page, server);
	const sent = [];
	page.on('request', (request) => sent.push(request.url(), request.postData()));
	await paste(page, 'Purchase SAR 125.50 at Fresh Mart\nCard: *4410\nBalance: SAR 7,654.32');
	await button(page, 'Save unassigned').click();

	await expect.poll(() => server.rowsOf(email, 'transaction')).toHaveLength(1);
	expect(await server.rowsOf(email, 'transaction')).toEqual([
		{
			id: expect.any(String),
			updatedAt: expect.any(Number),
			deleted: false,
			expenseId: null,
			amount: 12_550,
			merchant: 'Fresh Mart',
			occurredAt: expect.any(String),
			timeKnown: expect.any(Boolean),
			source: 'paste',
			parsedConfidence: expect.any(Number),
		},
	]);
	expect(sent.join()).toContain('Fresh Mart');
	expect(sent.join()).not.toMatch(/Purchase|\*4410|Balance|654\.32/);
});

test('check 9: an expense added offline appears on a second phone', async ({
	page,
	context,
	server,
	anotherPhone,
	consoleErrors,
}) => {
	consoleErrors.expected.push(FAILED_CALL);
	const email = await startSignedIn(page, server);
	const second = await anotherPhone();
	await startSignedIn(second, server, email);

	await context.setOffline(true);
	await addExpense(page, 'Groceries', '1000');
	await expect(text(page, 'No connection')).toBeVisible();
	await expect(row(page, 'Groceries')).toBeVisible();
	expect(await namesIn(server, email)).toEqual([]);

	await context.setOffline(false);
	await expect(text(page, 'No connection')).toBeHidden();
	await second.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
	await expect(row(second, 'Groceries')).toBeVisible();
});

test("check 10: a guest's expenses join the account on Yes", async ({
	page,
	server,
	anotherPhone,
}) => {
	const email = newEmail();
	await startAsGuest(page);
	await addExpense(page, 'Groceries', '1000');
	await addExpense(page, 'Rent', '3000');
	await signInFromSettings(page, server, email);
	expect(await server.changesOf(email)).toEqual([]);
	await button(page, 'Yes').click();
	await onPlan(page);
	await expect.poll(() => namesIn(server, email)).toEqual(['Groceries', 'Rent']);

	const second = await anotherPhone();
	await startSignedIn(second, server, email);
	await expect(row(second, 'Groceries')).toBeVisible();
	await expect(row(second, 'Rent')).toBeVisible();
});

test('Discard asks again, and signing out empties the phone', async ({ page, server }) => {
	const email = newEmail();
	await startAsGuest(page);
	await addExpense(page, 'Groceries', '1000');
	await signInFromSettings(page, server, email);
	await button(page, 'Discard').click();
	await button(page, 'Discard local data').click();
	await onPlan(page);
	await expect(row(page, 'Groceries')).toBeHidden();

	await openAccount(page, email);
	await expect(text(page, 'No changes waiting')).toBeVisible();
	await button(page, 'Sign out').click();
	const revoked = page.waitForResponse('**/auth/sign-out');
	await button(dialog(page), 'Sign out').click();
	await expect(button(page, 'Continue as guest')).toBeVisible();
	expect((await revoked).status()).toBe(204);
	expect(await namesIn(server, email)).toEqual([]);
});

test('a password signs in, and ends the sessions of other phones', async ({
	page,
	server,
	anotherPhone,
	consoleErrors,
}) => {
	consoleErrors.expected.push(FAILED_CALL);
	const email = newEmail();
	await server.signIn(email, 'the old password');
	await openSignIn(page);
	await field(page, 'Email').fill(` ${email.toUpperCase()} `);
	await field(page, 'Password').fill('a wrong password');
	await page.context().setOffline(true);
	await button(page, 'Sign in with password').click();
	await expect(text(page, 'No connection')).toBeVisible();
	await page.context().setOffline(false);
	await button(page, 'Sign in with password').click();
	await expect(text(page, 'Wrong email or password.')).toBeVisible();
	await field(page, 'Password').fill('the old password');
	await button(page, 'Sign in with password').click();
	await onPlan(page);

	const second = await anotherPhone();
	await startSignedIn(second, server, email);
	await openAccount(second, email);
	await button(second, 'Set a password').click();
	await button(second, 'Email me a code').click();
	await field(second, 'Code').fill(await server.codeFor(email));
	await field(second, 'New password').fill('the new password');
	await button(second, 'Continue').click();
	await expect(heading(second, 'Account')).toBeVisible();

	await addExpense(page, 'Rent', '3000');
	await button(page, 'Sign in again').click();
	await field(page, 'Password').fill('the new password');
	await button(page, 'Sign in with password').click();
	await onPlan(page);
	await expect.poll(() => namesIn(server, email)).toEqual(['Rent']);
	await second.goto('/');
	await expect(row(second, 'Rent')).toBeVisible();
});

test('a deleted account can leave a guest, whom a leftover token does not sign in', async ({
	page,
	server,
}) => {
	const email = await startSignedIn(page, server);
	await addExpense(page, 'Rent', '3000');
	await openAccount(page, email);
	await button(page, 'Delete account').click();
	await button(page, 'Delete account, keep data here').click();
	await expect(text(page, 'Account deleted')).toBeVisible();
	expect(await server.changesOf(email)).toEqual([]);

	const leftover = JSON.stringify(await server.signIn(newEmail()));
	await page.evaluate((session) => localStorage.setItem('session', session), leftover);
	server.calls.length = 0;
	await page.goto('/');
	await expect(row(page, 'Rent')).toBeVisible();
	await addExpense(page, 'Car', '500');
	await openSettings(page);
	await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
	expect(server.calls).toEqual([]);
});

test('signing in from Settings ends on Plan, with no screen left beneath it', async ({
	page,
	server,
}) => {
	await startAsGuest(page);
	await openSettings(page);
	await page.getByRole('button', { name: /^Sign in/ }).click();
	await signIn(page, server, 'returning@example.com');
	await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
	await expect(page.locator('[role=main]')).toHaveCount(1);
});
