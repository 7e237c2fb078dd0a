import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { expect, test } from './support/fixtures';
import { paywall } from './support/goal-steps';
import { addTransaction, button, openSettings, startAsGuest, text } from './support/steps';

test('a free user is told the range, and gets those months as a file', async ({ page }) => {
	await page.clock.setSystemTime(new Date('2027-01-20T12:00:00+03:00'));
	await startAsGuest(page);
	await addTransaction(page, { amount: '125.50', merchant: 'مخبز الحي' });
	await addTransaction(page, { amount: '2', merchant: '=1+1', date: '2026-11-01' });
	await addTransaction(page, { amount: '9', merchant: 'Too old', date: '2026-10-31' });
	await openSettings(page);
	await button(page, 'Export CSV').click();
	await expect(text(page, 'November 2026 to January 2027')).toBeVisible();
	await expect(text(page, '2 transactions')).toBeVisible();

	const downloading = page.waitForEvent('download');
	await button(page, 'Export').click();
	const download = await downloading;
	expect(download.suggestedFilename()).toBe('transactions-2027-01-20.csv');
	const file = await readFile(await download.path());
	expect(file.subarray(0, 3).toString('hex')).toBe('efbbbf');
	expect(parse(file, { bom: true, columns: true })).toMatchObject([
		{ date: '2027-01-20', amount: '125.5', merchant: 'مخبز الحي' },
		{ date: '2026-11-01', amount: '2', merchant: "'=1+1" },
	]);

	await button(page, 'Export all history').click();
	await expect(paywall(page)).toBeVisible();
});
