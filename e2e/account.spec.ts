import {
	FAILED_CALL,
	namesIn,
	newEmail,
	onPlan,
	openAccount,
	openSignIn,
	signIn,
	signInFromSettings,
	startSignedIn,
} from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	button,
	dialog,
	field,
	heading,
	openSettings,
	row,
	startAsGuest,
	text,
} from './support/steps';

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

test('a forgotten password is replaced by emailed code', async ({ page, server, anotherPhone }) => {
	const email = newEmail();
	await server.signIn(email, 'the old password');
	await openSignIn(page);
	await field(page, 'Email').fill(email);
	await button(page, 'Forgot your password?').click();
	await field(page, 'Code').fill(await server.codeFor(email));
	await page.getByLabel('New password').fill('the new password');
	await button(page, 'Continue').click();
	await onPlan(page);

	const second = await anotherPhone();
	await openSignIn(second);
	await field(second, 'Email').fill(email);
	await field(second, 'Password').fill('the new password');
	await button(second, 'Sign in with password').click();
	await expect(heading(second, 'Plan')).toBeVisible();
});

test('an account deleted with its data leaves an empty phone', async ({ page, server }) => {
	const email = await startSignedIn(page, server);
	await addExpense(page, 'Rent', '3000');
	await expect.poll(() => namesIn(server, email)).toEqual(['Rent']);
	await openAccount(page, email);
	await expect(text(page, 'No changes waiting')).toBeVisible();
	await button(page, 'Delete account').click();
	await button(page, 'Delete account and data here').click();
	await button(page, 'Continue as guest').click();
	await expect(text(page, 'Add your salary and first expense.')).toBeVisible();
	expect(await server.changesOf(email)).toEqual([]);
});
