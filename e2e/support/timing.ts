import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { toDay } from '@/domain/calendar';

import { fillLedger } from '../../test/support/ledger';
import { nodeConnection } from '../../test/support/node-connection';
import { openDatabase } from '../../test/support/open-database';
import { writeDatabase } from './browser-files';
import { startAsGuest } from './steps';

/** Ends on Plan, with 60 months and 40 expenses behind it. */
export async function startWithLedger(page: Page, transactions: number): Promise<void> {
	const folder = mkdtempSync(join(tmpdir(), 'budget-bench-'));
	const file = join(folder, 'budget.db');
	const database = await openDatabase(nodeConnection(file));
	await fillLedger(database, {
		transactions,
		months: 60,
		expenses: 40,
		today: toDay(new Date()),
	});
	await database.close();
	await startAsGuest(page);
	await writeDatabase(page, readFileSync(file));
	rmSync(folder, { recursive: true });
	await page.goto('/');
	await page.getByTestId('remaining').waitFor();
}

/** Runs in the page: the ms from the next press's release to the frame in which `wanted` has changed. */
function watch(wanted: string) {
	const shown = new Map(
		[...document.querySelectorAll(wanted)].map((found) => [found, found.textContent])
	);
	const elapsed = new Promise<number>((resolve, reject) => {
		let released = Infinity;
		addEventListener('pointerup', (event) => (released = event.timeStamp), {
			capture: true,
			once: true,
		});
		setTimeout(reject, 20_000, new Error(`${wanted} never changed.`));
		new MutationObserver((_, observer) =>
			requestAnimationFrame(() => {
				const changed = [...document.querySelectorAll(wanted)].some(
					(found) =>
						found.textContent !== shown.get(found) &&
						found.checkVisibility({ opacityProperty: true, visibilityProperty: true })
				);
				if (!changed) return;
				observer.disconnect();
				// The first task after that frame is painted.
				void scheduler.postTask(() => resolve(performance.now() - released), {
					priority: 'user-blocking',
				});
			})
		).observe(document, {
			subtree: true,
			childList: true,
			characterData: true,
			attributes: true,
		});
	});
	return { elapsed };
}

/** After a user's pause, presses `target` and waits for `selector` to show something new. */
export async function timeTap(target: Locator, selector: string): Promise<number> {
	const page = target.page();
	await target.hover();
	await page.waitForTimeout(700);
	const watching = await page.evaluateHandle(watch, selector);
	await page.mouse.down();
	await page.waitForTimeout(60);
	await page.mouse.up();
	return watching.evaluate(({ elapsed }) => elapsed);
}
