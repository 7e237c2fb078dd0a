import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { button, field, heading, row } from './support/steps';
import { tour } from './support/tour';

/** Text or controls that reach past the window's sides, and controls too small for a thumb. */
function layoutFaults() {
	const root = document.querySelector('[aria-modal=true]') ?? document.body;
	const isShown = (element) =>
		element.checkVisibility() && !element.closest('[aria-hidden=true], .snap-x');
	const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
	const controls = 'button, [role=button], input, select';
	return [...root.querySelectorAll(`[dir=auto], ${controls}`)]
		.filter(isShown)
		.flatMap((element) => {
			const { left, right, width, height } = element.getBoundingClientRect();
			if (left < -1 || right > window.innerWidth + 1) return [`cut off: ${nameOf(element)}`];
			return element.matches(controls) && Math.min(width, height) < 43.5
				? [`small: ${nameOf(element)}`]
				: [];
		});
}

/** A phone's text size setting, which the web build has no switch for. */
function doubleTextSize() {
	const sizes = {
		tiny: [12, 17],
		small: [13, 19],
		body: [15, 22],
		lead: [17, 25],
		title: [22, 32],
	};
	const sheet = new CSSStyleSheet();
	for (const [name, [size, line]] of Object.entries(sizes)) {
		// On phones a screen's header stops at 140%, and the tab bar's labels shrink to fit.
		for (const [selector, scale] of [
			[':where(:not([role=navigation] *))', 2],
			[':is([aria-level="1"], :has(> [aria-level="1"]) button *)', 1.4],
		]) {
			const type = `font-size: ${scale * size}px !important; line-height: ${scale * line}px !important`;
			sheet.insertRule(`.text-${name}${selector} { ${type} }`);
		}
	}
	document.adoptedStyleSheets = [sheet];
}

for (const [language, locale] of [
	['en', 'en-US'],
	['ar', 'ar-SA'],
] as const) {
	for (const colorScheme of ['light', 'dark'] as const) {
		test(`axe finds nothing serious on any screen: ${language}, ${colorScheme}`, async ({
			anotherPhone,
		}) => {
			test.slow();
			const page = await anotherPhone({ locale, colorScheme, reducedMotion: 'reduce' });
			await tour(
				page,
				async (screen) => {
					const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
					const serious = violations.filter(
						({ impact }) => impact === 'serious' || impact === 'critical'
					);
					expect
						.soft(
							serious.flatMap(({ id, nodes }) =>
								nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`)
							),
							screen
						)
						.toEqual([]);
				},
				language
			);
		});
	}

	test(`every screen fits 320 points at 200% text: ${language}`, async ({ anotherPhone }) => {
		test.slow();
		const page = await anotherPhone({ locale, viewport: { width: 320, height: 640 } });
		await page.addInitScript(doubleTextSize);
		await tour(
			page,
			async (screen) => {
				expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
			},
			language
		);
	});
}

test('a first plan can be made with the keyboard alone', async ({ page }) => {
	async function tabTo(target) {
		await expect(target).toBeVisible();
		for (
			let presses = 0;
			presses < 40 &&
			!(await target.evaluate((element) => element === document.activeElement));
			presses++
		) {
			await page.keyboard.press('Tab');
		}
		await expect(target).toBeFocused();
	}
	await page.goto('/');
	await tabTo(button(page, 'Continue as guest'));
	await page.keyboard.press('Enter');
	await tabTo(button(page, 'Add expense'));
	await page.keyboard.press('Enter');
	await expect(field(page, 'Name')).toBeFocused();
	await page.keyboard.type('Books\n');
	await expect(field(page, 'Monthly budget')).toBeFocused();
	await page.keyboard.type('90');
	const repeats = page.getByRole('checkbox', { name: 'Repeat every month' });
	await tabTo(repeats);
	await page.keyboard.press('Space');
	await expect(repeats).not.toBeChecked();
	await tabTo(button(page, 'Save'));
	await page.keyboard.press('Enter');
	await tabTo(row(page, 'Books'));
	await tabTo(page.getByRole('link', { name: 'Transactions' }));
	await page.keyboard.press('Enter');
	await expect(heading(page, 'Transactions')).toBeVisible();

	// The tab that was left must not keep taking the focus.
	for (let presses = 0; presses < 15; presses++) {
		await page.keyboard.press('Tab');
		expect(
			await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]'))
		).toBeNull();
	}
});

test('on a wide window the app is a centred column', async ({ anotherPhone }) => {
	const page = await anotherPhone({ viewport: { width: 1400, height: 900 } });
	await page.goto('/');
	expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 420, width: 560 });
});
