import { expect, test } from './support/fixtures';
import { addExpense, button, dialog, field, row, startAsGuest, text } from './support/steps';

test.beforeEach(async ({ page, context, baseURL }) => {
	// No request leaves the machine: a store's page is answered here.
	await context.route(
		(url) => url.origin !== new URL(baseURL).origin,
		(route) =>
			route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' })
	);
	await startAsGuest(page);
	await addExpense(page, 'Kitchen', '400');
	await row(page, 'Kitchen').click();
	await button(page, 'Compare prices').click();
});

test('check 6: a store opens its own search for the product, and the app shows no prices', async ({
	page,
	context,
}) => {
	await expect(field(page, 'Product')).toHaveValue('Kitchen');
	await field(page, 'Product').fill('kettle');
	const opened = context.waitForEvent('page');
	await button(page, 'Amazon.sa').click();
	await expect(await opened).toHaveURL('https://www.amazon.sa/s?k=kettle');
	await expect(dialog(page)).toContainText('No affiliation');
	await expect(dialog(page)).not.toContainText(/\d|SAR/);
});

test('a blank query opens nothing, and the sheet closes', async ({ page, context }) => {
	await field(page, 'Product').fill('  ');
	await button(page, 'noon').click();
	await expect(text(page, 'Enter a product to search for.')).toBeVisible();
	expect(context.pages()).toHaveLength(1);
	await button(page, 'Close').click();
	await expect(dialog(page)).toBeHidden();
});
