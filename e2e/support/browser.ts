import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
	.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
	.find((path) => existsSync(path));
if (!executablePath) throw new Error('Install Chromium and put it on PATH.');

export const BROWSER = {
	executablePath,
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-sync',
		'--disable-quic',
	],
};

export const PHONE = {
	viewport: { width: 390, height: 844 },
	locale: 'en-US',
	timezoneId: 'Asia/Riyadh',
	permissions: ['clipboard-read', 'clipboard-write'],
};
