let lastExport = '';

/** A download belongs to the user. The page holds only the address of the last one. */
export async function removeExports(): Promise<void> {
	URL.revokeObjectURL(lastExport);
}

export async function shareCsv(name: string, content: string): Promise<void> {
	await removeExports();
	lastExport = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
	Object.assign(document.createElement('a'), { href: lastExport, download: name }).click();
}
