export function PrivacyRows() {
	return null;
}
