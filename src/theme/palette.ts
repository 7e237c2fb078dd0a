const light = {
	page: '#FFFDF8',
	band: '#F7F2E9',
	line: '#EAE1D2',
	/** The outline of a control, at 3:1 on the page. */
	edge: '#968770',
	ink: '#1C1611',
	soft: '#675946',
	brand: '#A8461C',
	good: '#27693E',
	caution: '#855008',
	over: '#B3261E',
	goal: '#285A84',
	'brand-wash': '#F9EADF',
	'good-wash': '#E8F1E6',
	'caution-wash': '#FAEED5',
	'over-wash': '#FBE8E3',
	'goal-wash': '#E7EEF2',
	scrim: '#1C161180',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';
/** The colours that text and icons may take. `page` is for use on a filled tone. */
export type Tone = 'ink' | 'soft' | 'brand' | 'good' | 'caution' | 'over' | 'goal' | 'page';

export const PALETTES: Record<Scheme, Palette> = {
	light,
	dark: {
		page: '#17130F',
		band: '#221C16',
		line: '#362D23',
		edge: '#7D6F5C',
		ink: '#F5EEE3',
		soft: '#B9AB97',
		brand: '#F0935F',
		good: '#7CC796',
		caution: '#E9B35C',
		over: '#FF8F85',
		goal: '#8DBBE3',
		'brand-wash': '#362317',
		'good-wash': '#1D2A1F',
		'caution-wash': '#322612',
		'over-wash': '#391D1A',
		'goal-wash': '#1B2630',
		scrim: '#000000A6',
	},
};

export function colourVariables(scheme: Scheme): Record<string, string> {
	return Object.fromEntries(
		Object.entries(PALETTES[scheme]).map(([token, colour]) => [`--${token}`, colour])
	);
}
