import { button, field } from './steps';

/** From the sign-in screen, by emailed code. It leaves any merge question to the caller. */
export async function signIn(page, server, email) {
	await field(page, 'Email').fill(email);
	await button(page, 'Email me a code').click();
	await field(page, 'Code').fill(await server.codeFor(email));
	await button(page, 'Continue').click();
}
