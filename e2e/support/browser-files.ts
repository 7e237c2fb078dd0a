// expo-sqlite keeps a pool of files in the origin's private file system. Each starts with a header
// that holds the name SQLite knows it by.
const HEADER = 4096;

/** Leaves the app, which has the files locked, for a plain page of the same origin. */
async function leaveApp(page) {
	await page.goto('/metadata.json');
}

export async function readFiles(page) {
	await leaveApp(page);
	const files = await page.evaluate(async () => {
		const root = await navigator.storage.getDirectory();
		const found = [];
		for await (const [name, handle] of (await root.getDirectoryHandle('expo-sqlite')).entries())
			found.push({
				name,
				bytes: new Uint8Array(await (await handle.getFile()).arrayBuffer()),
			});
		return found;
	});
	return files.map(({ name, bytes }) => ({ name, bytes: Buffer.from(bytes) }));
}

async function findDatabase(page) {
	const isDatabase = ({ bytes }) => bytes.toString('latin1', 0, HEADER).includes('budget.db\0');
	return (await readFiles(page)).find(isDatabase);
}

export const readDatabase = async (page) => (await findDatabase(page)).bytes.subarray(HEADER);

export async function writeDatabase(page, content) {
	const { name, bytes } = await findDatabase(page);
	const data = new Uint8Array(Buffer.concat([bytes.subarray(0, HEADER), content]));
	await page.evaluate(
		async (file) => {
			const root = await navigator.storage.getDirectory();
			const folder = await root.getDirectoryHandle('expo-sqlite');
			const writable = await (await folder.getFileHandle(file.name)).createWritable();
			await writable.write(file.data);
			await writable.close();
		},
		{ name, data }
	);
}
