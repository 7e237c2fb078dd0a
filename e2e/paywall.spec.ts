import { signIn } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { backToPlan, buy, makeGoal, paywall } from './support/goal-steps';
import {
	addExpense,
	addTransaction,
	button,
	dialog,
	heading,
	openTab,
	startAsGuest,
	text,
} from './support/steps';

async function register(page, server, email) {
	await page.goto('/');
	await button(page, 'Sign in').click();
	await signIn(page, server, email);
	await expect(heading(page, 'Plan')).toBeVisible();
}

test('a guest signs in to buy, and a cancelled purchase changes nothing', async ({
	page,
	server,
}) => {
	await startAsGuest(page);
	await page.goto('/paywall');
	await expect(page.getByText(/This build charges nothing/)).toBeVisible();
	await button(page, 'Buy Premium').click();
	await button(dialog(page), 'Sign in').click();
	await signIn(page, server, 'buyer@example.com');
	await button(page, 'Buy Premium').click();
	await button(dialog(page), 'Cancel').click();
	await expect(text(page, 'Purchase cancelled. Nothing changed.')).toBeVisible();
	await button(page, 'Restore purchase').click();
	await expect(text(page, 'This account has no subscription to restore.')).toBeVisible();
});

test('Investment unlocks the scenarios, and Premium the daily chart and all history', async ({
	page,
	server,
}) => {
	await register(page, server, 'tiers@example.com');
	await addExpense(page, 'Internet', '500');
	await addTransaction(page, { amount: '120', expense: 'Internet' });
	await makeGoal(page, 'Internet');
	await button(page, '4% · Compare scenarios').click();
	await buy(page, 'Investment');
	for (const capital of ['150,000', '85,714.29', '60,000'])
		await expect(text(page, capital)).toBeVisible();

	await backToPlan(page);
	await openTab(page, 'Charts');
	await page.getByRole('radio', { name: 'Daily' }).click();
	await buy(page, 'Premium');
	await expect(page.getByTestId('legend')).toHaveText(/Actual so far120Budget pace/);
	await page.goto('/settings/export');
	await expect(text(page, 'All your history')).toBeVisible();
});

test('a tier follows the account to another phone, and lapses after its grace', async ({
	page,
	server,
	anotherPhone,
	consoleErrors,
}) => {
	const other = await anotherPhone();
	await register(page, server, 'twice@example.com');
	await register(other, server, 'twice@example.com');
	await other.goto('/paywall');
	await page.goto('/paywall');
	await buy(page, 'Bundle');
	await expect(async () => {
		await button(other, 'Restore purchase').click();
		await expect(text(other, 'Bundle is restored.')).toBeVisible({ timeout: 1000 });
	}).toPass();

	consoleErrors.expected.push(/ERR_INTERNET_DISCONNECTED/);
	await other.context().setOffline(true);
	await button(other, 'Restore purchase').click();
	await expect(
		text(other, 'Could not reach your account. Your tier is unchanged.')
	).toBeVisible();
	await expect(button(other, 'Buy Bundle')).toBeHidden();

	await page.clock.setSystemTime(Date.now() + 35 * 24 * 60 * 60 * 1000);
	await page.goto('/');
	await openTab(page, 'Charts');
	await page.getByRole('radio', { name: 'Daily' }).click();
	await expect(paywall(page)).toBeVisible();
});
