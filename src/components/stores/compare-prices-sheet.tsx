export function ComparePricesSheet(_: { query: string; onClose: () => void }) {
	return null;
}
