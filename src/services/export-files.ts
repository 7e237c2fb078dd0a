import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** Deletes every file that the export wrote. */
export async function removeExports(): Promise<void> {
	const folder = exportsFolder();
	if (folder.exists) folder.delete();
}

/** The file stays until the next export, since the receiving app may read it much later. */
export async function shareCsv(name: string, content: string): Promise<void> {
	await removeExports();
	const file = new File(exportsFolder(), name);
	file.create({ intermediates: true });
	file.write(content);
	await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
