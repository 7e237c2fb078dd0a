import { expect, test } from 'bun:test';

import { searchUrl, STORES } from '../stores';

test.each(['kettle', 'غلاية ماء', 'salt & pepper #2?a=b', '100% $& {q} +1', '../x 🫖'])(
	'"%s" reaches every store as the query and nothing else',
	(query) => {
		for (const store of STORES) {
			const template = new URL(store.searchUrlTemplate);
			const url = new URL(searchUrl(store, query));
			expect(url.protocol).toBe('https:');
			expect(url.origin + url.pathname + url.hash).toBe(template.origin + template.pathname);
			expect([...url.searchParams]).toEqual(
				[...template.searchParams.keys()].map((key) => [key, query])
			);
		}
	}
);

test('stray marks and half an emoji are dropped, and a blank query opens nothing', () => {
	expect(searchUrl(STORES[0], '\u200f kettle \ud83e')).toBe('https://www.amazon.sa/s?k=kettle');
	expect(searchUrl(STORES[0], ' \u200f ')).toBeNull();
});
