import {
	FAILED_CALL,
	namesIn,
	newEmail,
	onPlan,
	signInFromSettings,
	startSignedIn,
} from './support/account-steps';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	button,
	dialog,
	field,
	openSettings,
	paste,
	row,
	startAsGuest,
	text,
} from './support/steps';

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

test('merging into an account of another currency asks first, and keeps the numbers', async ({
	page,
	server,
	anotherPhone,
}) => {
	const first = await anotherPhone();
	const email = await startSignedIn(first, server);
	await addExpense(first, 'Rent', '3000');
	await expect.poll(() => namesIn(server, email)).toEqual(['Rent']);

	await page.goto('/');
	await field(page, 'Currency').selectOption('USD');
	await button(page, 'Continue as guest').click();
	await addExpense(page, 'Groceries', '250');
	await signInFromSettings(page, server, email);
	await button(page, 'Yes').click();
	await expect(dialog(page)).toContainText('This device uses USD and the account uses SAR.');
	expect(await namesIn(server, email)).toEqual(['Rent']);
	await button(page, 'Merge anyway').click();
	await expect(row(page, 'Groceries')).toContainText('250 left');
	await expect.poll(() => namesIn(server, email)).toEqual(['Groceries', 'Rent']);
	await openSettings(page);
	await expect(field(page, 'Currency')).toHaveValue('SAR');
});
