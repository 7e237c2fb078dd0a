import { readFiles } from './browser-files';

/** Everything that the browser keeps for the app, as one text. It leaves the app to read it. */
export async function storedText(page) {
	const elsewhere = await page.evaluate(async () =>
		JSON.stringify([
			Object.entries(localStorage),
			Object.entries(sessionStorage),
			await indexedDB.databases(),
			document.cookie,
			navigation.entries().map((entry) => entry.url),
			history.state,
		])
	);
	const files = await readFiles(page);
	return [elsewhere, ...files.map(({ bytes }) => bytes.toString())].join('\n');
}
