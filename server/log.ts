/** Leaves out the error's message: drivers and parsers quote the data they failed on. */
export function logFault(during: string, fault: unknown): void {
	if (!(fault instanceof Error)) return console.error(`${during} failed`);
	const code = 'code' in fault ? ` ${String(fault.code)}` : '';
	const frames = fault.stack?.replace(fault.message, '').match(/^ {4}at .*/gm) ?? [];
	console.error([`${during} failed: ${fault.name}${code}`, ...frames].join('\n'));
}
