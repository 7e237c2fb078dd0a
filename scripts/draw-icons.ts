// Draws the app's icon, splash and favicon into assets/: three budget bars and today's marker.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { PALETTES } from '@/theme/palette';

const { brand, page } = PALETTES.light;

const bar = (y: number, filled: number) =>
	`<rect x="-27" y="${y}" width="54" height="11" rx="5.5" opacity="0.35"/>` +
	`<rect x="-27" y="${y}" width="${filled}" height="11" rx="5.5"/>`;
const MARK = `${bar(-23.5, 34)}${bar(-5.5, 20)}${bar(12.5, 28)}<rect x="12" y="-30" width="3" height="60" rx="1.5"/>`;

function draw(name: string, size: number, { corner, scale }: { corner?: number; scale: number }) {
	const ground =
		corner === undefined
			? ''
			: `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${brand}"/>`;
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground}<g fill="${page}" transform="scale(${scale})">${MARK}</g></svg>`;
	writeFileSync(
		`assets/${name}.png`,
		new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng()
	);
}

draw('icon', 1024, { corner: 0, scale: 1 });
// Android masks all but the middle two thirds.
draw('icon-foreground', 1024, { scale: 0.68 });
draw('splash', 512, { corner: 50, scale: 0.9 });
draw('favicon', 96, { corner: 22, scale: 1.15 });
