// Makes the README's pictures by using the built app as a guest.
import { chromium } from '@playwright/test';

import { LOCALES } from '../src/i18n/locales';
import { startTestServer } from '../test/support/test-server';
import { BROWSER, PHONE } from './support/browser';
import { button, field } from './support/steps';

const STARTERS = ['rent', 'groceries', 'fuel', 'dining', 'phone', 'loan'] as const;
const SPENDING = [
	['3,000', 'EJAR', '01'],
	['312.40', 'PANDA', '02'],
	['120', 'ALDREES', '03'],
	['265', 'OTHAIM MARKETS', '05'],
	['164', 'ALBAIK', '07'],
	['298.75', 'TAMIMI MARKETS', '09'],
	['95', 'SASCO', '11'],
	['88.50', 'HUNGERSTATION', '12'],
	['340', 'PANDA', '13'],
];
const BURST = SPENDING.map(
	([amount, merchant, day]) => `Purchase SAR ${amount} at ${merchant} on 2027-01-${day} 19:${day}`
).join('\n\n');
const MESSAGE =
	'شراء عبر نقاط البيع\nبطاقة: 4417 مدى\nمبلغ: 245.50 SAR\nلدى: PANDA RIYADH\nفي: 14/01/27 17:42';

async function fillMonth(page, { t }) {
	const tap = (key) => button(page, t(key)).click();
	const paste = async (message) => {
		await page.evaluate((copied) => navigator.clipboard.writeText(copied), message);
		await tap('common.pasteTransaction');
		await tap('paste.button');
	};
	await page.clock.install({ time: '2027-01-14T18:00:00+03:00' });
	await page.goto('/');
	await tap('onboarding.guest');
	await tap('plan.addSalary');
	await field(page, t('plan.salary')).fill('12000');
	await tap('common.save');
	for (const topic of STARTERS)
		await page.getByRole('checkbox', { name: t(`expense.topics.${topic}`) }).click();
	await tap('plan.starters.next');
	await tap('common.save');
	await paste(BURST);
	await tap('common.save');
	await page.getByRole('status').waitFor();
	await page.getByRole('status').waitFor({ state: 'hidden' });
	return { tap, paste };
}

async function main() {
	const server = await startTestServer({ webDir: 'dist/web' });
	const browser = await chromium.launch(BROWSER);
	const open = (options) =>
		browser.newPage({ ...PHONE, baseURL: server.url, deviceScaleFactor: 2, ...options });
	const shoot = async (page, name) => {
		await page.waitForTimeout(800);
		await page.screenshot({ path: `docs/screenshots/${name}.png` });
	};

	const english = await open({});
	const { tap, paste } = await fillMonth(english, LOCALES.en);
	await shoot(english, 'plan');
	await paste(MESSAGE);
	await shoot(english, 'paste');
	await tap('common.cancel');
	await english.getByTestId('attention').getByRole('button').first().click();
	await shoot(english, 'move');

	const arabic = await open({ locale: 'ar-SA', colorScheme: 'dark' });
	await fillMonth(arabic, LOCALES.ar);
	await shoot(arabic, 'plan-arabic-dark');

	await browser.close();
	await server.close();
}

void main();
