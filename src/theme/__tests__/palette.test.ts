import { expect, test } from 'bun:test';

import { PALETTES } from '../palette';

const ACCENTS = ['brand', 'good', 'caution', 'over', 'goal'];
const PAIRS = [
	...['ink', 'soft', ...ACCENTS].flatMap((tone) =>
		['page', 'band', 'line'].map((ground) => [tone, ground])
	),
	...ACCENTS.flatMap((accent) => [
		...[accent, 'ink', 'soft'].map((tone) => [tone, `${accent}-wash`]),
		['page', accent],
	]),
];

/** As WCAG 2 defines them. */
function luminance(colour) {
	const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
		const share = parseInt(hex, 16) / 255;
		return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
function contrast(one, other) {
	const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
	return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(PALETTES))(
	'%s text has a contrast of 4.5, and outlines 3',
	(_, palette) => {
		const faint = PAIRS.filter(
			([tone, ground]) => contrast(palette[tone], palette[ground]) < 4.5
		);
		expect(faint).toEqual([]);
		expect(contrast(palette.edge, palette.page)).toBeGreaterThanOrEqual(3);
	}
);
