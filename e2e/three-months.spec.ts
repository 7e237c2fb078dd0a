import { expect, test } from './support/fixtures';
import {
	addExpense,
	button,
	paste,
	row,
	save,
	setSalary,
	startAsGuest,
	text,
	wakeOn,
} from './support/steps';

test('three months: rent is quiet, groceries are flagged early, and a move clears it', async ({
	page,
}) => {
	test.slow();
	await page.clock.install({ time: '2027-04-01T09:00:00+03:00' });
	await startAsGuest(page);
	await setSalary(page, '10000');
	await addExpense(page, 'Rent', '3000');
	await addExpense(page, 'Groceries', '1000');

	const calm = text(page, 'Nothing needs your attention.');
	async function spend(amount, merchant, days) {
		await wakeOn(page, days.at(-1));
		await paste(
			page,
			days.map((day) => `Purchase SAR ${amount} at ${merchant} on ${day}`).join('\n\n')
		);
		await save(page);
	}
	const on = (month, ...days) => days.map((day) => `${month}-${String(day).padStart(2, '0')}`);

	async function startMonth(month) {
		await wakeOn(page, `${month}-01`);
		if (month !== '2027-04') await button(page, 'Use last salary: 10,000').click();
		await spend('3,000', 'EJAR', on(month, 1));
		await expect(row(page, 'Rent')).toContainText('Paid in full');
		await expect(calm).toBeVisible();
		await expect(page.getByRole('status')).not.toContainText('budget');
	}

	for (const month of ['2027-04', '2027-05']) {
		await startMonth(month);
		await spend('95', 'PANDA', on(month, 2, 6, 10, 14));
		await expect(row(page, 'Groceries')).toContainText('620 left');
		await expect(calm).toBeVisible();
		await spend('95', 'PANDA', on(month, 18, 22, 26, 29));
		await expect(row(page, 'Groceries')).toContainText('240 left');
		await expect(calm).toBeVisible();
	}

	// At this rate the budget goes on the 20th. The warning comes on the 11th, under the threshold.
	await startMonth('2027-06');
	await spend('150', 'PANDA', on('2027-06', 2, 5, 8, 11));
	const attention = page.getByTestId('attention');
	await expect(row(page, 'Groceries')).toContainText('Within budget');
	await expect(attention).toContainText(
		/Likely to pass 1,000 around the (1[5-9]|2\d)\w\w\. Keep to 20 a day\./
	);
	await expect(attention).not.toContainText('Rent');

	async function adjust() {
		await attention.getByRole('button').click();
		await expect(page.getByText('This changes June 2027 only')).toBeVisible();
		await button(page, 'Move').click();
		await expect(calm).toBeVisible();
	}
	await adjust();
	await button(page, 'Undo').click();
	await expect(row(page, 'Groceries')).toContainText('/ 1,000');
	await adjust();

	await button(page, 'Previous month').click();
	await expect(page.getByText('You spent 240 less than you planned.')).toBeVisible();
	await page.getByRole('button', { name: /Back to this month/ }).click();
	await wakeOn(page, '2027-07-01');
	await expect(text(page, 'July 2027')).toBeVisible();
	await expect(row(page, 'Groceries')).toContainText('1,000 left');
});
