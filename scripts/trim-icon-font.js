// Writes a copy of the icon font that holds only the icons named in the source. Metro runs it.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const subsetFont = require('subset-font');

const FONT =
	require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const SOURCE = path.join(__dirname, '../src');
const [target] = process.argv.slice(2);

const quoted = readdirSync(SOURCE, { recursive: true })
	.filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
	.flatMap(
		(file) =>
			readFileSync(path.join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []
	);
// The tab bar adds `-outline` to a name.
const used = quoted
	.flatMap((name) => [name, `${name}-outline`])
	.filter((name) => Object.hasOwn(glyphs, name));

void subsetFont(
	readFileSync(FONT),
	String.fromCodePoint(...new Set(used.map((name) => glyphs[name])))
).then((font) => {
	mkdirSync(path.dirname(target), { recursive: true });
	writeFileSync(target, font);
});
