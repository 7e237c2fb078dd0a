import { readFileSync } from 'node:fs';

import { readDatabase, writeDatabase } from './support/browser-files';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	addTransaction,
	button,
	dialog,
	field,
	heading,
	openTab,
	row,
	save,
	startAsGuest,
} from './support/steps';

const PAGE = 4096;
const DAMAGED = 'Your data could not be read';

async function startWithGroceries(page) {
	await startAsGuest(page);
	await addExpense(page, 'Groceries', '1000');
}

/** Opens the app on a harmed copy of its file. Gives the file as it was, and as it is now. */
async function reopenHarmed(page, harm) {
	const whole = await readDatabase(page);
	const harmed = Buffer.from(whole);
	harm(harmed);
	await writeDatabase(page, harmed);
	await page.goto('/');
	return { whole, harmed };
}

test('a second tab waits, then takes over with the data when the first closes', async ({
	page,
	context,
}) => {
	await startWithGroceries(page);
	const second = await context.newPage();
	await second.goto('/');
	await expect(heading(second, 'Open in another tab')).toBeVisible();
	await addExpense(page, 'Fuel', '300');

	await page.close();
	await expect(row(second, 'Groceries')).toBeVisible();
	await expect(row(second, 'Fuel')).toBeVisible();
});

test('the browser is asked to keep the budget once there is one', async ({ page }) => {
	await page.addInitScript(() => {
		navigator.storage.persist = async () => (window.askedToKeep = true);
	});
	await startAsGuest(page);
	await expect.poll(() => page.evaluate(() => window.askedToKeep)).toBe(true);
});

test('a full disk says so and keeps the form, which saves once there is room', async ({
	page,
	context,
	baseURL: origin,
}) => {
	await startWithGroceries(page);
	const devtools = await context.newCDPSession(page);
	await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
	// Open files keep the room that they had already been given.
	await page.reload();
	await button(page, 'Add expense').click();
	await field(page, 'Name').fill('Fuel');
	await field(page, 'Monthly budget').fill('300');
	await button(page, 'Save').click();
	await expect(page.getByRole('alert').filter({ hasText: 'Could not save' })).toBeVisible();
	await expect(field(page, 'Name')).toHaveValue('Fuel');

	await devtools.send('Storage.overrideQuotaForOrigin', { origin });
	await save(page);
	await page.reload();
	await expect(row(page, 'Groceries')).toBeVisible();
	await expect(row(page, 'Fuel')).toHaveCount(1);
});

test.describe('a failure that stops the app', () => {
	test.beforeEach(({ consoleErrors }) => {
		consoleErrors.expected.push(/^StorageError: The database could not be used: \w+\./);
	});

	test('a file from a newer release is explained and left as it is', async ({ page }) => {
		await startWithGroceries(page);
		// Byte 60 of the header is `user_version`.
		const { harmed } = await reopenHarmed(page, (file) => file.writeUInt32BE(999, 60));
		await expect(heading(page, 'Update the app')).toBeVisible();
		await expect(page.getByRole('button')).toHaveText(['Try again']);
		expect((await readDatabase(page)).equals(harmed)).toBe(true);
	});

	test('a damaged file outlasts a retry and a cancelled delete', async ({ page }) => {
		await startWithGroceries(page);
		const { whole, harmed } = await reopenHarmed(page, (file) => file.fill(0xa5, 0, 100));
		await expect(heading(page, DAMAGED)).toBeVisible();
		await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
		await button(page, 'Delete it and start again').click();
		await dialog(page).getByRole('button', { name: 'Cancel' }).click();
		expect((await readDatabase(page)).equals(harmed)).toBe(true);

		await writeDatabase(page, whole);
		await page.goto('/');
		await expect(row(page, 'Groceries')).toBeVisible();
	});

	test('a damaged file is removed once the user confirms', async ({ page }) => {
		await startWithGroceries(page);
		await reopenHarmed(page, (file) => file.fill(0xa5, PAGE));
		await button(page, 'Delete it and start again').click();
		await button(page, 'Delete everything').click();
		await button(page, 'Continue as guest').click();
		await addExpense(page, 'Fuel', '300');
		await expect(row(page, 'Fuel')).toBeVisible();
		expect((await readDatabase(page)).includes('Groceries')).toBe(false);
	});

	test('damage that only a later read meets leaves the rest within reach', async ({ page }) => {
		await startWithGroceries(page);
		await addTransaction(page, { amount: '25', merchant: 'Zanzibar', expense: 'Groceries' });
		await reopenHarmed(page, (file) => {
			// Only the index of the transaction list has the folded name just before the amount.
			const at = file.indexOf(Buffer.from([...Buffer.from('zanzibar'), 0x09, 0xc4]));
			file.fill(0xa5, at - (at % PAGE), at - (at % PAGE) + PAGE);
		});
		await openTab(page, 'Transactions');
		await expect(heading(page, DAMAGED)).toBeVisible();
		await button(page, 'Try again').click();
		await expect(row(page, 'Groceries')).toBeVisible();
	});

	test('a screen that fails to render offers a way back to the budget', async ({
		page,
		consoleErrors,
	}) => {
		consoleErrors.expected.push(/^RangeError: Invalid time value/);
		await startWithGroceries(page);
		await addTransaction(page, { amount: '25', merchant: 'Zanzibar', date: '2020-02-20' });
		await reopenHarmed(page, (file) =>
			file.write(file.toString('latin1').replaceAll('2020-02-20', '2020-02-xx'), 'latin1')
		);
		await openTab(page, 'Transactions');
		await expect(heading(page, 'Something went wrong')).toBeVisible();
		await button(page, 'Try again').click();
		await expect(row(page, 'Groceries')).toBeVisible();
	});
});

test("this release's fixture opens in the browser's SQLite", async ({ page }) => {
	await startAsGuest(page);
	await writeDatabase(page, readFileSync('test/fixtures/format-1.db'));
	await page.goto('/transactions');
	await expect(row(page, 'Corner Grocer')).toHaveCount(2);
});
