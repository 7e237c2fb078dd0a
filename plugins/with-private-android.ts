import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
	AndroidConfig,
	CodeGenerator,
	withAndroidManifest,
	withDangerousMod,
	withMainActivity,
	withPlugins,
	type ConfigPlugin,
} from 'expo/config-plugins';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map((domain) => `\t\t<exclude domain="${domain}" path="." />`).join(
	'\n'
);
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
	<cloud-backup>
${EXCLUSIONS}
	</cloud-backup>
	<device-transfer>
${EXCLUSIONS}
	</device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. */
const withRulesFile: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (mod) => {
			const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
			await mkdir(folder, { recursive: true });
			await writeFile(join(folder, 'no_backup.xml'), RULES);
			return mod;
		},
	]);

const withRulesInManifest: ConfigPlugin = (config) =>
	withAndroidManifest(config, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$['android:dataExtractionRules'] = '@xml/no_backup';
		return mod;
	});

/** Before Android 13 there is only FLAG_SECURE, which also forbids the user's own screenshots. */
const withSwitcherCover: ConfigPlugin = (config) =>
	withMainActivity(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: '    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)',
			tag: 'switcher-cover',
			anchor: /super\.onCreate\(/,
			offset: 1,
			comment: '//',
		}).contents;
		return mod;
	});

/** Keeps the budget out of Android's backups, its transfers and its app switcher. */
const withPrivateAndroid: ConfigPlugin = (config) =>
	withPlugins(config, [withRulesFile, withRulesInManifest, withSwitcherCover]);

export default withPrivateAndroid;
