import { expect } from '@playwright/test';

import { button, dialog, field, heading, row } from './steps';

/** Starts on Plan and ends on the goal. */
export async function makeGoal(page, expense, fields = {}) {
	await row(page, expense).click();
	await button(page, 'Make goal').click();
	for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
	await button(page, 'Save').click();
	await expect(button(page, 'Add contribution')).toBeVisible();
}

export async function backToPlan(page) {
	await page.goto('/');
	await expect(heading(page, 'Plan')).toBeVisible();
}

export const paywall = (page) => heading(page, 'Subscription');

/** On the paywall, signed in. */
export async function buy(page, tier) {
	await button(page, `Buy ${tier}`).click();
	await button(dialog(page), 'Confirm').click();
	await expect(paywall(page)).toBeHidden();
}
