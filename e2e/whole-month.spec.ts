import { expect, test } from './support/fixtures';
import { button, field, text, wakeOn } from './support/steps';
import { walker } from './support/walker';

const BANKS = {
	en: {
		locale: 'en-US',
		salary: 'Salary deposit\nAmount: SAR 11,500.00\nTo account: **2291\nOn: 01/03/27 06:10',
		code: 'Your code is 482913 for a purchase of SAR 349 at NOON. Do not share it.',
		refund: 'Refund\nAmount: SAR 45.50\nAt: PANDA\nOn: 2027/03/20 12:00',
		cash: (day) => `ATM withdrawal\nCard: 4417\nAmount: SAR 100\nOn: 2027/03/${day} 21:14`,
		purchase: (amount, shop, day) =>
			`PoS Purchase\nCard: 4417 mada\nAmount: SAR ${amount}\nAt: ${shop}\nOn: 2027/03/${day} 18:20`,
		shops: ['EJAR', 'PANDA', 'ABU KHALID EST'],
	},
	ar: {
		locale: 'ar-SA',
		salary: 'إيداع راتب\nالمبلغ: 11,500.00 ريال\nإلى حساب: **2291\nفي: 01/03/27 06:10',
		code: 'رمز التحقق: 482913\nلإتمام عملية شراء بمبلغ 349 ريال لدى نون. لا تشاركه مع أحد',
		refund: 'استرداد مبلغ\nمبلغ: ٤٥٫٥٠ ريال\nلدى: بنده\nفي: 2027/03/20 12:00',
		cash: (day) => `سحب صراف آلي\nبطاقة: 4417\nمبلغ: 100 ريال\nفي: 2027/03/${day} 21:14`,
		purchase: (amount, shop, day) =>
			`شراء عبر نقاط البيع\nبطاقة: 4417 مدى\nمبلغ: ${amount} ريال\nلدى: ${shop}\nفي: 2027/03/${day} 18:20`,
		shops: ['شبكة إيجار', 'بنده', 'مؤسسة أبو خالد'],
	},
};

for (const [language, bank] of Object.entries(BANKS)) {
	test(`a new user's whole month, in ${language}`, async ({ anotherPhone }) => {
		test.slow();
		const page = await anotherPhone({ locale: bank.locale });
		const { t, tap, tab, fill, save, paste, holding } = walker(page, language);
		const { purchase } = bank;
		const [landlord, grocer, stranger] = bank.shops;
		const chip = (topic) => page.getByRole('checkbox', { name: t(`expense.topics.${topic}`) });
		const attention = page.getByTestId('attention');
		const remaining = page.getByTestId('remaining');
		const calm = text(page, t('plan.attention.calm'));
		async function choose(topic) {
			await tap('transactions.allExpenses');
			await holding(t(`expense.topics.${topic}`)).click();
		}

		await page.clock.install({ time: '2027-03-01T20:00:00+03:00' });
		await page.goto('/');
		await tap('onboarding.guest');
		await paste(bank.salary);
		await holding('11,500').click();
		await expect(text(page, t('plan.empty'))).toBeVisible();
		for (const topic of ['rent', 'groceries', 'fuel', 'dining', 'phone', 'family'])
			await chip(topic).click();
		await tap('plan.starters.next');
		await fill('expense.topics.rent', '3000');
		await fill('expense.topics.groceries', '1500');
		await save();
		await paste(purchase('3,000', landlord, '01'));
		await save();
		await expect(remaining).toHaveText('8,500');
		await expect(calm).toBeVisible();

		// The code and the repeat are left out.
		await wakeOn(page, '2027-03-12');
		const repeated = purchase('241', grocer, '06');
		await paste(
			[
				purchase('286.40', grocer, '03'),
				bank.code,
				repeated,
				repeated,
				purchase('74', stranger, '08'),
				purchase('312.15', grocer, '09'),
				purchase('198', grocer, '12'),
			].join('\n\n')
		);
		await save();
		await expect(remaining).toHaveText('7,388.45');
		await expect(attention).toContainText(t('expense.topics.groceries'));

		await holding(t('plan.attention.assign')).first().click();
		await holding(stranger).click();
		await choose('dining');
		await save();
		await tab('plan');
		await attention.getByRole('button').click();
		await tap('adjust.move');
		await expect(calm).toBeVisible();

		await paste(bank.cash('12'));
		await expect(field(page, t('transactions.merchant'))).toHaveValue(t('paste.kinds.cash'));
		await choose('family');
		await save();

		await wakeOn(page, '2027-03-20');
		for (const [message, learned] of [
			[bank.cash('19'), 'family'],
			[purchase('66', stranger, '20'), 'dining'],
		]) {
			await paste(message);
			await expect(chip(learned)).toBeChecked();
			await save();
		}
		await paste(bank.refund);
		await tap('common.save');
		await tap('paste.refundConfirm');
		await expect(remaining).toHaveText('7,167.95');

		// The plan is left scrolled down, and the new month still opens on its salary.
		await page.mouse.move(195, 400);
		await page.mouse.wheel(0, 600);
		await expect(remaining).not.toBeInViewport();
		await wakeOn(page, '2027-04-01');
		await expect(button(page, t('plan.reuseSalary', { amount: '11,500' }))).toBeInViewport();
		await tap('common.previousMonth');
		await expect(page.getByText(t('plan.ended.allWithin'))).toBeVisible();
	});
}
