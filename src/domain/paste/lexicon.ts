import { scan } from './scan';
import { mergeRuns, type Meaning, type Role, type Token } from './token';
import { CUES } from './vocabulary/cues';
import { CURRENCY_SPELLINGS, OTHER_CURRENCIES } from './vocabulary/currencies';
import { LABELS } from './vocabulary/labels';
import { MONTHS } from './vocabulary/months';

type Branch = { meaning: Meaning | null; next: Map<string, Branch> };

const ARTICLE = /^ال(?=...)/;
/** And, with, for and the, which Arabic writes as part of the next word. */
const PREFIXES = [/^و?(?:ال)?(?=...)/, /^و?(?:[بك]ال|لل|[بلك])(?=...)/];
const YOUR = /كم?$/;
const MAY_HAVE_AFFIX = /^[وابلك]|كم?$/;

const root: Branch = { meaning: null, next: new Map() };

function grow(keys: string[]): Meaning {
	let branch = root;
	for (const key of keys) {
		const next = branch.next.get(key) ?? { meaning: null, next: new Map() };
		branch.next.set(key, next);
		branch = next;
	}
	return (branch.meaning ??= { roles: [], currencies: [], month: null });
}

/** The meanings of a list's phrases. An abbreviation is known with and without its last dot. */
function meaningsOf(list: string): Set<Meaning> {
	const spellings = list.split(/,\s+/).flatMap((phrase) => [phrase, phrase.replace(/\.$/, '')]);
	return new Set(
		spellings.map((phrase) => grow(scan(phrase).map(({ key }) => key.replace(ARTICLE, ''))))
	);
}

for (const [role, list] of Object.entries({ ...LABELS, ...CUES })) {
	for (const meaning of meaningsOf(list)) meaning.roles.push(role as Role);
}
for (const code of [...Object.keys(CURRENCY_SPELLINGS), ...OTHER_CURRENCIES]) {
	const list = `${code}, ${CURRENCY_SPELLINGS[code] ?? code}`;
	for (const meaning of meaningsOf(list)) meaning.currencies.push(code);
}
MONTHS.forEach((list, index) => {
	for (const meaning of meaningsOf(list)) meaning.month = index + 1;
});

function follow(branch: Branch, key: string): Branch | undefined {
	const exact = branch.next.get(key);
	if (exact || key.length < 4 || key < 'ء' || !MAY_HAVE_AFFIX.test(key)) return exact;
	for (const prefix of PREFIXES) {
		const stem = key.replace(prefix, '');
		const found =
			branch.next.get(stem) ?? (stem.length > 4 && branch.next.get(stem.replace(YOUR, '')));
		if (found) return found;
	}
	return undefined;
}

/** Makes one token of each longest known phrase, and gives it its meaning. */
export function lookUp(tokens: Token[]): Token[] {
	return mergeRuns(tokens, (first, from) => {
		let last = from;
		let branch = follow(root, first.key);
		first.meaning = branch?.meaning ?? null;
		for (let index = from + 1; branch && branch.next.size > 0; index++) {
			const token = tokens[index];
			// `a $5 fee` is not in Australian dollars.
			if (!token || (token.key === '$' && !token.glued)) break;
			branch = follow(branch, token.key);
			if (!branch?.meaning) continue;
			first.meaning = branch.meaning;
			last = index;
		}
		return last;
	});
}
