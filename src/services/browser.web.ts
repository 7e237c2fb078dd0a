/** A new tab: on web, expo-web-browser opens a small popup. */
export async function openInBrowser(url: string): Promise<void> {
	window.open(url, '_blank', 'noopener,noreferrer');
}
