import { tidyLine } from './text';

export type StoreLink = { id: string; name: string; searchUrlTemplate: string };

export const STORES: readonly StoreLink[] = [
	{ id: 'amazon-sa', name: 'Amazon.sa', searchUrlTemplate: 'https://www.amazon.sa/s?k={q}' },
	{ id: 'noon', name: 'noon', searchUrlTemplate: 'https://www.noon.com/saudi-en/search/?q={q}' },
	{
		id: 'jarir',
		name: 'Jarir',
		searchUrlTemplate: 'https://www.jarir.com/sa-en/catalogsearch/result?search={q}',
	},
	{
		id: 'extra',
		name: 'eXtra',
		searchUrlTemplate: 'https://www.extra.com/en-sa/search/?q={q}&text={q}',
	},
	{
		id: 'carrefour',
		name: 'Carrefour',
		searchUrlTemplate: 'https://www.carrefourksa.com/mafsau/en/search?keyword={q}',
	},
	{ id: 'ikea', name: 'IKEA', searchUrlTemplate: 'https://www.ikea.com/sa/en/search/?q={q}' },
	{
		id: 'nahdi',
		name: 'Nahdi',
		searchUrlTemplate: 'https://www.nahdionline.com/en-sa/search?query={q}',
	},
	{ id: 'amazon-ae', name: 'Amazon.ae', searchUrlTemplate: 'https://www.amazon.ae/s?k={q}' },
	{ id: 'amazon-com', name: 'Amazon.com', searchUrlTemplate: 'https://www.amazon.com/s?k={q}' },
];

/** Null when there is nothing to search for. */
export function searchUrl(store: StoreLink, query: string): string | null {
	const words = tidyLine(query);
	return words === ''
		? null
		: store.searchUrlTemplate.replaceAll('{q}', encodeURIComponent(words));
}
