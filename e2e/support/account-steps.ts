import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { button, field, heading, openSettings } from './steps';

/** From the sign-in screen, by emailed code. It leaves any merge question to the caller. */
export async function signIn(page, server, email) {
	await field(page, 'Email').fill(email);
	await button(page, 'Email me a code').click();
	await field(page, 'Code').fill(await server.codeFor(email));
	await button(page, 'Continue').click();
}

export const FAILED_CALL = /Failed to load resource/;
export const newEmail = () => `${randomUUID()}@example.com`;
export const onPlan = (page) => expect(heading(page, 'Plan')).toBeVisible();
export const namesIn = async (server, email) =>
	(await server.rowsOf(email, 'expense')).map(({ name }) => name).sort();

export async function openSignIn(page) {
	await page.goto('/');
	await button(page, 'Sign in').click();
}

export async function startSignedIn(page, server, email = newEmail()) {
	await openSignIn(page);
	await signIn(page, server, email);
	await onPlan(page);
	return email;
}

export async function signInFromSettings(page, server, email) {
	await openSettings(page);
	await page.getByRole('button', { name: /^Sign in/ }).click();
	await signIn(page, server, email);
	await expect(heading(page, 'Merge local data into account?')).toBeVisible();
}

export async function openAccount(page, email) {
	await openSettings(page);
	await page.getByRole('button', { name: email }).click();
}
