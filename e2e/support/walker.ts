import { expect } from '@playwright/test';

import { LOCALES, type Language } from '../../src/i18n/locales';
import { button, dialog, field, heading, openTab } from './steps';

/** What a user does in either language, by the strings' keys. `visit` hears of each screen seen. */
export function walker(page, language: Language, visit?) {
	const { t } = LOCALES[language];
	const tap = (key) => button(page, t(key)).last().click();
	/** A button whose label holds more than these words. */
	const holding = (words) => page.getByRole('button', { name: words });
	const walk = {
		page,
		t,
		tap,
		holding,
		fill: (key, value) => field(page, t(key)).fill(value),
		tab: (name) => openTab(page, t(`common.tabs.${name}`)),
		/** Waits for a screen by its title, or by something that only it shows. */
		async see(name, sign) {
			await expect(
				(typeof sign === 'string' ? heading(page, t(sign)) : sign).first()
			).toBeVisible();
			await visit?.(name);
		},
		save: async () => {
			await tap('common.save');
			await expect(button(page, t('common.cancel'))).toBeHidden();
		},
		async dismiss(name, key = 'common.cancel') {
			await walk.see(name, dialog(page));
			await dialog(page)
				.getByRole('button', { name: t(key), exact: true })
				.click();
			await expect(dialog(page)).toBeHidden();
		},
		paste: async (message) => {
			await page.evaluate((copied) => navigator.clipboard.writeText(copied), message);
			await tap('common.pasteTransaction');
			await walk.see('paste', 'paste.title');
			await tap('paste.button');
		},
	};
	return walk;
}
