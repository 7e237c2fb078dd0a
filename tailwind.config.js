const { FONTS } = require('./src/theme/fonts');
const { PALETTES } = require('./src/theme/palette');

module.exports = {
	content: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}'],
	presets: [require('nativewind/preset')],
	// The theme root sets the colour variables. Left on `media`, NativeWind throws on web.
	darkMode: 'class',
	theme: {
		colors: {
			transparent: 'transparent',
			// Tailwind's web reset paints placeholders with this.
			gray: { 400: 'var(--soft)' },
			...Object.fromEntries(
				Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])
			),
		},
		fontFamily: FONTS,
		fontSize: {
			tiny: ['12px', '17px'],
			small: ['13px', '19px'],
			body: ['15px', '22px'],
			lead: ['17px', '25px'],
			title: ['22px', '32px'],
			hero: ['32px', '44px'],
		},
		extend: { spacing: { gutter: '18px' }, maxWidth: { column: '560px' } },
	},
	// Otherwise the web build sets fifty variables on every element.
	experimental: { optimizeUniversalDefaults: true },
	// Each weight is a font family of its own.
	corePlugins: { fontWeight: false },
};
