import { expect } from '@playwright/test';

// What a user does, in English. Screens under the top one stay in the page, hence `visible`.

const exactly = (name) => ({ name, exact: true });
export const button = (page, name) => page.getByRole('button', exactly(name));
export const field = (page, name) =>
	page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
	page.getByText(words, { exact: true }).filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', exactly(name));
export const dialog = (page) => page.getByRole('dialog');
/** An expense on Plan, or a transaction in a list, by how its label starts. */
export const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} · `) });

export const openTab = (page, name) => page.getByRole('link', exactly(name)).click();
export const openSettings = (page) => button(page, 'Settings').click();

export async function save(page) {
	await button(page, 'Save').click();
	await expect(button(page, 'Cancel')).toBeHidden();
	// The address changes a moment after the screen does, and a reload would go by it.
	await expect(page).not.toHaveURL(/\/(edit\/|paste)/);
}

export async function startAsGuest(page) {
	await page.goto('/');
	await button(page, 'Continue as guest').click();
	await expect(heading(page, 'Plan')).toBeVisible();
}

export async function setSalary(page, amount) {
	await button(page, 'Add salary').click();
	await field(page, 'Salary').fill(amount);
	await save(page);
}

export async function addExpense(page, name, budget, type?) {
	await button(page, 'Add expense').click();
	await field(page, 'Name').fill(name);
	await field(page, 'Monthly budget').fill(budget);
	if (type) await field(page, 'Type').selectOption({ label: type });
	await save(page);
}

export async function chooseExpense(page, name) {
	await button(page, 'All expenses').click();
	await dialog(page)
		.getByRole('button', { name: new RegExp(`^${name}`) })
		.click();
}

/** Starts and ends on Plan. */
export async function addTransaction(page, { amount, merchant = '', expense = '', date = '' }) {
	await openTab(page, 'Transactions');
	await button(page, 'Add transaction').first().click();
	await field(page, 'Amount').fill(amount);
	await field(page, 'Merchant').fill(merchant);
	if (date) await field(page, 'Date').fill(date);
	if (expense) await chooseExpense(page, expense);
	await save(page);
	await openTab(page, 'Plan');
}

/** Through the real clipboard, as far as the review. */
export async function paste(page, message) {
	await page.evaluate((copied) => navigator.clipboard.writeText(copied), message);
	await button(page, 'Paste a bank message').click();
	await button(page, 'Paste').click();
}

/** Moves an installed clock to a day's evening. The open app has to notice by itself. */
export async function wakeOn(page, day) {
	await page.clock.setSystemTime(`${day}T22:00:00+03:00`);
	await page.clock.fastForward(10_000);
}
