import { expect, test } from './support/fixtures';
import { paywall } from './support/goal-steps';
import {
	addExpense,
	addTransaction,
	openTab,
	setSalary,
	startAsGuest,
	text,
} from './support/steps';

test.beforeEach(async ({ page }) => {
	await page.clock.setSystemTime(new Date('2027-01-20T12:00:00+03:00'));
	await startAsGuest(page);
});

test('without spending there is no chart, and the daily view is locked', async ({ page }) => {
	await openTab(page, 'Charts');
	await expect(text(page, 'No spending recorded yet.')).toBeVisible();
	await page.getByRole('radio', { name: 'Daily' }).click();
	await expect(paywall(page)).toBeVisible();
});

test('the monthly chart gives a month’s values on a tap, and all of them as text', async ({
	page,
}) => {
	await setSalary(page, '10000');
	await addExpense(page, 'Groceries', '1000');
	await addTransaction(page, { amount: '850', expense: 'Groceries' });
	await addTransaction(page, { amount: '50.25' });
	await addTransaction(page, { amount: '70', date: '2026-08-31' });
	await openTab(page, 'Charts');
	const legend = page.getByTestId('legend');
	await expect(legend).toHaveText(/January 2027.*Salary10,000Planned1,000Actual900.25/);
	await page.getByTestId('plot').click({ position: { x: 20, y: 100 } });
	await expect(legend).toHaveText(/August 2026.*Planned0Actual70/);
	await expect(page.getByRole('listitem')).toHaveCount(6);
	await expect(page.getByRole('listitem').first()).toHaveAccessibleName(
		'Jan · Salary 10,000 · Planned 1,000 · Actual 900.25'
	);
});
