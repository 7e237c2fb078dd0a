import { expect, test } from './support/fixtures';
import {
	addExpense,
	addTransaction,
	button,
	dialog,
	field,
	openSettings,
	openTab,
	row,
	save,
	startAsGuest,
} from './support/steps';

async function swipe(page, target, distance) {
	const box = await target.boundingBox();
	const y = box.y + box.height / 2;
	await page.mouse.move(195 - distance / 2, y);
	await page.mouse.down();
	await page.mouse.move(195 + distance / 2, y, { steps: 12 });
	await page.mouse.up();
}

const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.beforeEach(async ({ page }) => {
	await page.clock.install({ time: '2027-03-20T12:00:00+03:00' });
	await startAsGuest(page);
	await addExpense(page, 'Treats', '500');
	await addTransaction(page, { amount: '125.50', merchant: 'Blue Door', expense: 'Treats' });
	await addTransaction(page, { amount: '30', merchant: 'ZAHRA 1182 RIYADH' });
	await addTransaction(page, { amount: '45', merchant: 'Zahra', date: '2027-02-11' });
	await openTab(page, 'Transactions');
});

test('search and filters narrow the list', async ({ page }) => {
	const listed = page.getByRole('button', { name: /^(Blue Door|Zahra)/i });
	await expect(listed).toHaveCount(3);
	await field(page, 'Search by merchant or amount').pressSequentially('١٢٥');
	await expect(listed).toHaveText([/Blue Door/]);
	await field(page, 'Search by merchant or amount').fill('zah');
	await expect(listed).toHaveCount(2);
	await chip(page, 'By month').click();
	await expect(listed).toHaveText([/ZAHRA 1182/]);
	await chip(page, 'By expense').click();
	await button(dialog(page), 'Treats').click();
	await button(page, 'Clear filters').click();
	await expect(listed).toHaveCount(3);
	await chip(page, 'Unassigned').click();
	await expect(listed).toHaveCount(2);
});

test('a swipe deletes, with Undo', async ({ page }) => {
	await swipe(page, row(page, 'Blue Door'), -260);
	await button(page, 'Delete').click();
	await expect(row(page, 'Blue Door')).toBeHidden();
	await button(page, 'Undo').click();
	await expect(row(page, 'Blue Door')).toContainText('Treats');
});

test('reassigning teaches a rule, offers the merchant’s others, and the rule can be forgotten', async ({
	page,
}) => {
	await swipe(page, row(page, 'ZAHRA 1182 RIYADH'), -260);
	await button(page, 'Reassign').click();
	await button(dialog(page), 'Treats').click();
	await expect(dialog(page)).toContainText('1 unassigned transaction from ZAHRA');
	await button(page, 'Assign').click();
	await expect(row(page, 'Zahra')).toContainText('Treats');

	await openTab(page, 'Plan');
	await openSettings(page);
	await page.getByRole('button', { name: /^Merchant rules/ }).click();
	await button(page, 'Forget zahra').click();
	await expect(row(page, 'zahra')).toBeHidden();
	await expect(row(page, 'blue door')).toContainText('Treats');
});

test('a tap edits and deletes without a swipe', async ({ page }) => {
	await row(page, 'Blue Door').click();
	await field(page, 'Amount').fill('100');
	await expect(page.getByTestId('effect')).toContainText(/125\.50.*100.*of 500/);
	await save(page);
	await row(page, 'Blue Door · 100').click();
	await button(page, 'Delete transaction').click();
	await openTab(page, 'Plan');
	await expect(row(page, 'Treats')).toContainText('500 left');
});

test('in Arabic the layout and the swipe are mirrored', async ({ page }) => {
	await openTab(page, 'Plan');
	await openSettings(page);
	await page.getByRole('radio', { name: 'العربية' }).click();
	await button(page, 'رجوع').click();
	await openTab(page, 'العمليات');
	const blueDoor = page.getByRole('button', { name: /Blue Door/ });
	expect((await blueDoor.getByText('125.50').boundingBox()).x).toBeLessThan(100);
	await swipe(page, blueDoor, 260);
	await button(page, 'حذف').click();
	await expect(blueDoor).toBeHidden();
});
