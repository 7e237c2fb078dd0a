import { chromium } from '@playwright/test';

import { BROWSER, PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import {
	addExpense,
	button,
	chooseExpense,
	dialog,
	field,
	openTab,
	paste,
	row,
	save,
	setSalary,
	startAsGuest,
	text,
} from './support/steps';
import { storedText } from './support/storage';

const NOW = '2027-05-04T18:00:00+03:00';
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.describe('as a guest with a Groceries budget', () => {
	test.beforeEach(async ({ page }) => {
		await page.clock.install({ time: NOW });
		await startAsGuest(page);
		await addExpense(page, 'Groceries', '1000');
	});

	test('check 3: a paste is prefilled, and nothing is saved until it is confirmed', async ({
		page,
	}) => {
		await paste(page, 'Purchase SAR 125.50 at Fresh Mart 03/05');
		await expect(field(page, 'Amount')).toHaveValue('125.50');
		await expect(field(page, 'Merchant')).toHaveValue('Fresh Mart');
		await expect(field(page, 'Date')).toHaveValue('2027-05-03');
		await expect(page.getByTestId('mark-merchant')).toHaveText('Fresh Mart');
		await button(page, 'Cancel').click();
		await openTab(page, 'Transactions');
		await expect(text(page, 'No transactions yet')).toBeVisible();

		await paste(page, 'Purchase SAR 125.50 at Fresh Mart 03/05');
		await button(page, 'Save unassigned').click();
		await expect(row(page, 'Fresh Mart')).toHaveAccessibleName(
			'Fresh Mart · 125.50 · Unassigned'
		);
	});

	test('check 4: a merchant assigned before is suggested again', async ({ page }) => {
		await paste(page, 'Purchase SAR 720 at Fresh Mart 03/05');
		await chooseExpense(page, 'Groceries');
		await save(page);

		await paste(page, 'شراء\nمبلغ: ١٢٥٫٥٠ ر.س\nلدى: FRESH MART 0412 JEDDAH');
		await expect(text(page, 'You chose this last time')).toBeVisible();
		await expect(chip(page, 'Groceries')).toBeChecked();
		await expect(page.getByTestId('effect')).toContainText(
			/Groceries:720.*845\.50of 1,000.*Approaching/
		);
		await save(page);
		await expect(row(page, 'Groceries')).toContainText('845.50');
	});

	test('the clipboard is read only on the tap, and an empty one says so', async ({ page }) => {
		await page.evaluate(async () => {
			await navigator.clipboard.writeText('');
			window.reads = 0;
			for (const name of ['read', 'readText']) {
				const real = navigator.clipboard[name].bind(navigator.clipboard);
				navigator.clipboard[name] = () => ++window.reads && real();
			}
		});
		await button(page, 'Paste a bank message').click();
		await field(page, 'Bank message').focus();
		expect(await page.evaluate(() => window.reads)).toBe(0);
		await button(page, 'Paste').click();
		await expect(text(page, 'Nothing to paste')).toBeVisible();
		expect(await page.evaluate(() => window.reads)).toBeGreaterThan(0);
	});

	test('typing works too, and text that cannot be read leaves blank fields', async ({ page }) => {
		await button(page, 'Paste a bank message').click();
		await field(page, 'Bank message').pressSequentially('hello there');
		await expect(text(page, 'Could not read this')).toBeVisible();
		await expect(field(page, 'Amount')).toHaveValue('');
		await field(page, 'Bank message').fill('');
		await field(page, 'Bank message').pressSequentially('Paid SAR 18 at Tea House');
		await expect(field(page, 'Merchant')).toHaveValue('Tea House');
		await expect(field(page, 'Amount')).toHaveValue('18');
	});

	test('a new expense is made in place, named after the kind of merchant', async ({ page }) => {
		await paste(page, 'Purchase SAR 90 at ALDREES 04/05');
		await button(page, 'New: Fuel').click();
		await field(page, 'Monthly budget').fill('400');
		await button(page, 'Create expense').click();
		await expect(chip(page, 'Fuel')).toBeChecked();
		await expect(field(page, 'Amount')).toHaveValue('90');
		await save(page);
		await expect(row(page, 'Fuel')).toContainText('310 left');
	});

	test('a date in another month is said before and after saving', async ({ page }) => {
		await paste(page, 'Purchase SAR 55 at PANDA on 2027-04-20');
		await expect(text(page, 'This counts in April 2027, not this month.')).toBeVisible();
		await expect(button(page, 'Use today')).toBeVisible();
		await save(page);
		await expect(page.getByRole('status')).toContainText('Counted in April 2027');
		await expect(row(page, 'Groceries')).toContainText('1,000 left');
	});

	test('a salary credit offers to set the salary', async ({ page }) => {
		await paste(page, 'إيداع راتب\nمبلغ: 11,500 SAR\nفي: 2027-05-01');
		await button(page, 'Set 11,500 as the salary for May 2027').click();
		await expect(page.getByTestId('remaining')).toHaveText('11,500');
	});

	test('a paste past a limit is refused with the limit', async ({ page }) => {
		await paste(page, 'Purchase SAR 5 at Kiosk\n\n'.repeat(201));
		await expect(page.getByText('up to 200 messages')).toBeVisible();
		await page.evaluate(() => navigator.clipboard.writeText('x'.repeat(100_001)));
		await button(page, 'Paste').click();
		await expect(page.getByText('up to 100,000 characters')).toBeVisible();
	});

	test('corrections are not dropped without a question', async ({ page }) => {
		await paste(page, 'Purchase SAR 10 at PANDA\n\nPurchase SAR 20 at DANUBE');
		await row(page, 'PANDA').click();
		await field(page, 'Amount').fill('11');
		await button(page, 'Cancel').click();
		await button(page, 'Keep editing').click();
		await button(page, 'Done').click();
		await button(page, 'Paste again').click();
		await button(page, 'Keep editing').click();
		await expect(row(page, 'PANDA · 11')).toBeVisible();
		await button(page, 'Paste again').click();
		await button(page, 'Discard').click();
		await expect(row(page, 'PANDA · 10')).toBeVisible();
	});

	test('a long burst comes back to the message that was opened', async ({ page }) => {
		await paste(
			page,
			Array.from(
				{ length: 200 },
				(_, index) => `Purchase SAR ${index + 1} at PANDA on 2027-05-02`
			).join('\n\n')
		);
		await text(page, '200 of 200 selected').hover();
		await page.mouse.wheel(0, 2500);
		await row(page, 'PANDA · 42').click();
		await button(page, 'Done').click();
		await expect(row(page, 'PANDA · 42')).toBeInViewport();
		await save(page);
		await expect(row(page, 'Groceries')).toContainText('20,100');
	});

	test('a burst is reviewed together, and its raw text is stored nowhere', async ({ page }) => {
		await setSalary(page, '5000');
		await paste(page, 'Purchase SAR 70 at PANDA on 2027-05-01 09:15');
		await save(page);
		await paste(
			page,
			[
				'Purchase SAR 70 at PANDA on 2027-05-01 09:15',
				'Purchase\nAmount: SAR 200\nAt: HILAL STORE 12\nOn: 2027-05-02 10:00\nRef: QUOKKAMARK',
				'Purchase SAR 50 at HILAL STORE 31 on 2027-05-03 11:30',
				'Your OTP is 771204 for a purchase of SAR 999 at NOON. Do not share it.',
				'Refund SAR 30 from PANDA on 2027-05-03 12:00',
				'Online purchase USD 20.00 at PIXEL PRESS on 2027-05-04 08:00',
			].join('\n\n')
		);
		await expect(text(page, '4 of 6 selected')).toBeVisible();
		await expect(row(page, 'PANDA · 70')).toContainText('Possible duplicate');
		await expect(chip(page, 'Include One-time code')).not.toBeChecked();

		await row(page, 'HILAL STORE 12').click();
		await chip(page, 'Groceries').click();
		await button(page, 'Done').click();
		await expect(row(page, 'HILAL STORE 31')).toContainText('Groceries');

		await button(page, 'Save').click();
		await expect(page.getByText('The message says USD 20.00')).toBeVisible();
		await expect(text(page, 'Enter an amount.')).toBeVisible();
		await field(page, 'Amount').fill('76.10');
		await button(page, 'Done').click();
		await button(page, 'Save').click();
		await expect(dialog(page)).toContainText('This takes SAR 30 off your spending.');
		await button(page, 'Confirm refund').click();

		await expect(row(page, 'Groceries')).toHaveAccessibleName(/290 of 1,000/);
		await expect(page.getByTestId('remaining')).toHaveText('4,633.90');
		const stored = await storedText(page);
		expect(stored).toContain('HILAL STORE 12');
		expect(stored).not.toMatch(/QUOKKAMARK|Do not share/i);
	});
});

test('a pasted transaction is still there after the browser restarts', async ({
	baseURL,
	consoleErrors,
}, info) => {
	async function launch() {
		const context = await chromium.launchPersistentContext(info.outputPath('profile'), {
			...BROWSER,
			...PHONE,
			baseURL,
		});
		consoleErrors.watch(context);
		return context.newPage();
	}
	const before = await launch();
	await startAsGuest(before);
	await addExpense(before, 'بقالة', '500');
	await paste(before, 'شراء عبر نقاط البيع\nبطاقة: 4417\nمبلغ: 86.25 SAR\nلدى: PANDA');
	await save(before);
	await before.context().close();

	const after = await launch();
	await after.goto('/');
	await expect(after.getByRole('button', { name: /بقالة.*86\.25 of 500/ })).toBeVisible();
	await after.context().close();
});
