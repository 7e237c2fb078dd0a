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
	save,
	setSalary,
	startAsGuest,
	text,
} from './support/steps';

test.beforeEach(async ({ page }) => {
	await page.clock.install({ time: '2027-03-20T12:00:00+03:00' });
	await startAsGuest(page);
});

test('check 1: a first launch shows the salary as remaining, and the empty prompt', async ({
	page,
}) => {
	await setSalary(page, '10000');
	await expect(page.getByTestId('remaining')).toHaveText('10,000');
	await expect(text(page, 'Add your salary and first expense.')).toBeVisible();
	await expect(page.getByText('7 days to payday')).toBeVisible();
});

test('check 2: 850 of 1000 is approaching, and 200 more is exceeded', async ({ page }) => {
	await addExpense(page, 'Groceries', '1000');
	await addTransaction(page, { amount: '850', expense: 'Groceries' });
	await expect(row(page, 'Groceries')).toContainText('Approaching');
	await expect(row(page, 'Groceries')).toContainText('Ahead of pace');
	await expect(page.getByRole('status')).toContainText('Groceries is near its budget');

	await addTransaction(page, { amount: '200', expense: 'Groceries' });
	await expect(row(page, 'Groceries')).toContainText('Exceeded');
	await expect(page.getByRole('status')).toContainText('Groceries is 50 over');
});

test('check 11: deleting an expense leaves its transactions unassigned', async ({ page }) => {
	await addExpense(page, 'Gifts', '500');
	await addTransaction(page, { amount: '40', merchant: 'Rose Stall', expense: 'Gifts' });
	await addTransaction(page, { amount: '60', merchant: 'Card Corner', expense: 'Gifts' });
	await row(page, 'Gifts').click();
	await button(page, 'Edit').click();
	await button(page, 'Delete expense').click();
	await expect(dialog(page)).toContainText('Its 2 transactions become unassigned');
	await button(page, 'Delete').click();

	await expect(row(page, 'Gifts')).toBeHidden();
	await row(page, 'Unassigned').click();
	await expect(row(page, 'Rose Stall')).toContainText('Unassigned');
	await expect(row(page, 'Card Corner')).toContainText('Unassigned');
});

test('starters make a first plan, and too large a one is over-planned', async ({ page }) => {
	await setSalary(page, '٨٠٠٠');
	await page.getByRole('checkbox', { name: 'Rent' }).click();
	await page.getByRole('checkbox', { name: 'Loan payment' }).click();
	await button(page, 'Set budgets').click();
	await expect(field(page, 'Rent')).toHaveValue('2,000');
	await field(page, 'Rent').fill('7,000');
	await expect(text(page, 'Over-planned')).toBeVisible();
	await save(page);

	await expect(row(page, 'Rent')).toContainText('7,000');
	await expect(text(page, 'Your budgets add up to 200 more than your salary.')).toBeVisible();
	await row(page, 'Safe to spend a day').click();
	// 8,000 less the loan's 1,200, over the 12 days from the 20th.
	await expect(text(page, 'Loan payment, not yet paid')).toBeVisible();
	await expect(text(page, 'SAR 566.66')).toBeVisible();
});

test('a form names its problem, keeps what was typed, and asks before losing it', async ({
	page,
}) => {
	await button(page, 'Add expense').click();
	await field(page, 'Monthly budget').fill('1.250');
	await button(page, 'Save').click();
	await expect(text(page, 'Enter a name.')).toBeVisible();
	await expect(page.getByText('Use at most two decimals')).toBeVisible();

	await button(page, 'Cancel').click();
	await button(page, 'Keep editing').click();
	await expect(field(page, 'Monthly budget')).toHaveValue('1.250');
	await button(page, 'Cancel').click();
	await button(page, 'Discard').click();
	await expect(heading(page, 'Plan')).toBeVisible();
});

test('a double tap saves once', async ({ page }) => {
	await openTab(page, 'Transactions');
	await button(page, 'Add transaction').first().click();
	await field(page, 'Amount').fill('12,5');
	await button(page, 'Save').evaluate((element) => {
		element.click();
		element.click();
	});
	await expect(row(page, 'No merchant')).toContainText('12.50');
	await page.goto('/transactions');
	await expect(row(page, 'No merchant')).toHaveCount(1);
});

test('an archived expense leaves later months, and can be brought back', async ({ page }) => {
	await addExpense(page, 'Gym', '300');
	await row(page, 'Gym').click();
	await button(page, 'Edit').click();
	await page.getByRole('button', { name: /^Archive/ }).click();
	await button(page, 'Back').click();
	await button(page, 'Next month').click();
	await expect(text(page, 'Add your salary and first expense.')).toBeVisible();

	await openSettings(page);
	await page.getByRole('button', { name: /^Your expenses/ }).click();
	await row(page, 'Unarchive').click();
	await button(page, 'Back').click();
	await button(page, 'Back').click();
	await expect(row(page, 'Gym')).toContainText('300');
});

test('an earlier expense is added to a month again, not created again', async ({ page }) => {
	await addExpense(page, 'Repairs', '400', 'One-time');
	await addTransaction(page, { amount: '350', merchant: 'Pipe Works', expense: 'Repairs' });
	await button(page, 'Next month').click();
	await button(page, 'Add expense').click();
	await button(page, 'Repairs').click();
	await expect(page.getByText('Recent months averaged 350')).toBeVisible();
	await field(page, 'Monthly budget').fill('200');
	await save(page);
	await row(page, 'Repairs').click();
	await expect(row(page, 'Pipe Works')).toBeVisible();
});

test('settings change the threshold at once, and the currency after asking', async ({ page }) => {
	await setSalary(page, '5000');
	await addExpense(page, 'Fuel', '100');
	await addTransaction(page, { amount: '60', expense: 'Fuel' });
	await openSettings(page);
	await field(page, 'Warning threshold').selectOption('60');
	await field(page, 'Currency').selectOption('AED');
	await expect(dialog(page)).toContainText('Nothing is converted');
	await button(page, 'Change currency').click();
	await button(page, 'Back').click();
	await expect(row(page, 'Fuel')).toContainText('Approaching');
	await expect(text(page, 'Remaining · AED')).toBeVisible();
	await expect(page.getByTestId('remaining')).toHaveText('4,940');
});
