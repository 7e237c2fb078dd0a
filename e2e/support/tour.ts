import type { Language } from '../../src/i18n/locales';
import { button, dialog, field, text } from './steps';
import { walker } from './walker';

/** What the tour types and pastes. None of it may turn up outside the database. */
export const MERCHANT = 'Zanzibar Spices';
export const SALARY = '12345';
const MESSAGE = `Purchase SAR 987.65 at ${MERCHANT}\nAvailable balance: SAR 4,321.09`;

async function planMonth({ page, t, tap, fill, see, save, dismiss, holding }) {
	await see('onboarding', button(page, t('onboarding.guest')));
	await tap('onboarding.guest');
	await see('empty plan', text(page, t('plan.empty')));

	await tap('plan.addSalary');
	await fill('plan.salary', SALARY);
	await see('salary editor', field(page, t('plan.salary')));
	await tap('common.cancel');
	await dismiss('discard question', 'common.discard.keep');
	await save();

	await page.getByRole('checkbox', { name: t('expense.topics.groceries') }).click();
	await tap('plan.starters.next');
	await see('starter budgets', 'plan.starters.sheet');
	await fill('expense.topics.groceries', '500');
	await save();

	await tap('plan.addExpense');
	await fill('expense.name', t('expense.topics.fuel'));
	await fill('expense.budget', '400');
	await see('expense editor', 'expense.new');
	await save();

	await holding(t('plan.safe.title')).click();
	await see('safe to spend', 'plan.safe.title');
	await tap('common.back');
}

async function emptyTabs({ page, t, tab, see }) {
	await tab('charts');
	await see('empty charts', text(page, t('charts.empty')));
	await tab('goals');
	await see('no goals', text(page, t('goals.empty.title')));
	await tab('transactions');
	await see('no transactions', text(page, t('transactions.empty')));
}

async function spend({ page, t, tap, tab, fill, see, save, dismiss, paste, holding }) {
	await tap('transactions.add');
	await fill('common.amount', '42');
	await fill('transactions.merchant', 'Kiosk');
	await see('transaction editor', 'transactions.new');
	await tap('expense.new');
	await dismiss('new expense from a transaction', 'common.close');
	await save();

	await paste(MESSAGE);
	await tap('transactions.allExpenses');
	await see('expense chooser', dialog(page));
	await dialog(page)
		.getByRole('button', { name: t('expense.topics.groceries') })
		.click();
	await see('paste review', field(page, t('common.amount')));
	await save();

	await paste('Purchase SAR 30.00 at Corner Bakery\n\nRefund SAR 12.00 from Corner Bakery');
	await see('several messages', text(page, t('paste.effects')));
	await holding('Corner Bakery').first().click();
	await see('one of several messages', button(page, t('paste.done')));
	await tap('paste.done');
	await tap('common.save');
	await see('refund question', dialog(page));
	await tap('paste.refundConfirm');

	await see('transactions', holding(MERCHANT));
	await holding('Kiosk').click();
	await see('saved transaction', 'transactions.editTitle');
	await tap('common.cancel');
	await tab('plan');
	await see('plan with warnings', 'plan.attention.title');
}

async function adjust({ page, t, tap, see, dismiss, holding }) {
	await holding(t('plan.attention.adjust')).first().click();
	await see('move budget', button(page, t('adjust.move')));
	await tap('adjust.move');

	await holding(t('expense.topics.groceries')).last().click();
	await see('expense', 'expense.history');
	await tap('expense.comparePrices');
	await dismiss('compare prices', 'common.close');
	await tap('common.edit');
	await see('saved expense', 'expense.editTitle');
	await tap('expense.delete');
	await dismiss('delete expense question');
	await tap('common.cancel');
	await tap('common.back');
}

async function goalsAndCharts({ page, t, tap, tab, fill, see, save, dismiss, holding }) {
	await tab('goals');
	await tap('goals.add');
	await see('goal editor', 'goals.newTitle');
	await save();
	await see('goal', button(page, t('goals.contribute')));
	await tap('goals.contribute');
	await fill('common.amount', '250');
	await see('contribution editor', 'goals.contribute');
	await save();
	await holding(t('goals.remove')).click();
	await dismiss('remove contribution question');
	await tap('common.back');
	await see('goals', 'goals.section.active');

	await tab('charts');
	await see('charts', page.getByRole('img', { name: t('charts.monthlyDescription') }));
	await page.getByRole('radio', { name: t('charts.daily') }).click();
	await see('paywall', text(page, t('paywall.includes.bundle')));
	await tap('paywall.restore');
	await dismiss('sign in first question');
	await tap('common.close');
}

async function settings({ page, t, tap, tab, see, dismiss, holding }) {
	await tab('plan');
	await tap('settings.title');
	await see('settings', 'settings.title');
	await field(page, t('settings.currency')).selectOption('USD');
	await dismiss('currency question');

	await holding(t('account.guest')).click();
	await see('sign-in', field(page, t('account.email')));
	await tap('common.close');

	for (const [name, title, sign] of [
		['all expenses', 'settings.expenses', holding(t('expense.topics.fuel'))],
		['merchant rules', 'settings.rules', field(page, t('settings.searchRules'))],
		['your data', 'privacy.title', text(page, t('privacy.onlyCopy.title'))],
	]) {
		await holding(t(title)).click();
		await see(name, sign);
		await tap('common.back');
	}

	await tap('exporting.title');
	await see('export', button(page, t('exporting.export')));
	await Promise.all([page.waitForEvent('download'), tap('exporting.export')]);
	await tap('common.back');

	await tap('privacy.erase.action');
	await dismiss('delete all question');
}

/**
 * From a fresh install, fills a month as a guest and shows `visit` every guest screen, sheet and
 * dialog. It loads the page once and ends on Settings. `language` must be the browser's own.
 */
export async function tour(page, visit: (name: string) => unknown, language: Language = 'en') {
	await page.goto('/');
	const walk = walker(page, language, visit);
	for (const leg of [planMonth, emptyTabs, spend, adjust, goalsAndCharts, settings])
		await leg(walk);
}
