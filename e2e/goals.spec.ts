import { expect, test } from './support/fixtures';
import { backToPlan, makeGoal, paywall } from './support/goal-steps';
import {
	addExpense,
	button,
	dialog,
	field,
	openTab,
	row,
	save,
	startAsGuest,
	text,
} from './support/steps';

const SIX_PERCENT = { 'Annual return': '6', 'Horizon in months': '60' };

async function contribute(page, amount) {
	await button(page, 'Add contribution').click();
	await field(page, 'Amount').fill(amount);
	await save(page);
}

async function makeThreeGoals(page) {
	for (let made = 0; made < 3; made++) {
		await makeGoal(page, 'Internet');
		await backToPlan(page);
	}
}

test.beforeEach(async ({ page }) => {
	await startAsGuest(page);
	await addExpense(page, 'Internet', '500');
});

test('check 7: 500 a month at 6% over 60 months needs 100,000 and 1,433.28 a month', async ({
	page,
}) => {
	await makeGoal(page, 'Internet', SIX_PERCENT);
	await backToPlan(page);
	await openTab(page, 'Goals');
	await row(page, 'Internet').click();
	await expect(text(page, '100,000')).toBeVisible();
	await expect(text(page, '1,433.28')).toBeVisible();
	await expect(
		page.getByText(/not financial, banking or investment advice/).filter({ visible: true })
	).toBeVisible();
});

test('check 8: with three goals, Make goal opens the paywall', async ({ page }) => {
	await makeThreeGoals(page);
	await row(page, 'Internet').click();
	await button(page, 'Make goal').click();
	await expect(paywall(page)).toBeVisible();
});

test('the limit holds on a direct link and on unarchiving', async ({ page }) => {
	await makeGoal(page, 'Internet');
	await button(page, 'Archive goal').click();
	await expect(button(page, 'Unarchive goal')).toBeVisible();
	const archived = page.url();
	await backToPlan(page);
	await makeThreeGoals(page);
	await page.goto('/edit/goal');
	await expect(paywall(page)).toBeVisible();
	await page.goto(archived);
	await button(page, 'Unarchive goal').click();
	await expect(paywall(page)).toBeVisible();
});

test('a goal is achieved at 100%, and follows later changes', async ({ page }) => {
	await makeGoal(page, 'Internet', SIX_PERCENT);
	await contribute(page, '25,000');
	await expect(text(page, '25%')).toBeVisible();
	await contribute(page, '٧٥٠٠٠');
	await expect(text(page, 'Achieved · 100%')).toBeVisible();
	await button(page, 'Edit').click();
	await field(page, 'Monthly amount to cover').fill('1000');
	await save(page);
	await expect(text(page, '50%')).toBeVisible();
	await row(page, 'Remove · 75,000').click();
	await button(dialog(page), 'Remove').click();
	await expect(text(page, '12%')).toBeVisible();
});

test('the editor follows the expense, names bad input and reads typed digits', async ({ page }) => {
	await addExpense(page, 'Rent', '3000');
	await openTab(page, 'Goals');
	await button(page, 'Add goal').click();
	await field(page, 'Expense').selectOption({ label: 'Rent' });
	await expect(field(page, 'Monthly amount to cover')).toHaveValue('3,000');
	await field(page, 'Annual return').fill('101');
	await field(page, 'Horizon in months').fill('1.5');
	await button(page, 'Save').click();
	await expect(text(page, 'Enter 0 to 100, with at most two decimals.')).toBeVisible();
	await expect(text(page, 'Enter a whole number of months from 1 to 600.')).toBeVisible();
	await field(page, 'Horizon in months').fill('٦٠');
	await field(page, 'Annual return').fill('٠');
	await expect(text(page, 'not reachable by returns')).toBeVisible();
	await field(page, 'Annual return').fill('٦٪');
	await expect(text(page, '600,000')).toBeVisible();
	await button(page, '4% · Compare scenarios').click();
	await expect(paywall(page)).toBeVisible();
	await button(page, 'Close').click();
	await expect(field(page, 'Annual return')).toHaveValue('٦٪');
});
