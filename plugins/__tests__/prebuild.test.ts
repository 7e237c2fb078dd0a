import { afterAll, beforeAll, expect, test } from 'bun:test';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const find = (pattern, cwd = project) => [
	...new Bun.Glob(pattern).scanSync({ cwd, absolute: true }),
];
const generated = (pattern) => readFileSync(find(pattern)[0], 'utf8');
const readManifest = async (path) =>
	(await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const appManifest = () => readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));
const permissionsIn = (manifest) =>
	[...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
		({ $ }) => ({
			name: $['android:name'].replace('android.permission.', ''),
			removed: $['tools:node'] === 'remove',
		})
	);

beforeAll(() => {
	for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
		cpSync(path, join(project, path), { recursive: true });
	symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
	execFileSync('node', [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
		cwd: project,
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		stdio: 'pipe',
	});
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks for the network and vibration only, once the libraries are merged in', async () => {
	const libraries = ['*/android', '@*/*/android', 'react-native/ReactAndroid'].flatMap((folder) =>
		find(`${folder}/src/{main,release}/AndroidManifest.xml`, 'node_modules')
	);
	expect(libraries.length).toBeGreaterThan(15);
	const declared = [await appManifest(), ...(await Promise.all(libraries.map(readManifest)))]
		.flatMap(permissionsIn)
		.map(({ name }) => name);
	// expo-secure-store depends on androidx.biometric, whose manifest comes from Maven.
	const asked = new Set([...declared, 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
	for (const { name, removed } of permissionsIn(await appManifest()))
		if (removed) asked.delete(name);

	expect(asked).toEqual(new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']));
});

test.each([
	'READ_SMS',
	'RECEIVE_SMS',
	'READ_EXTERNAL_STORAGE',
	'WRITE_EXTERNAL_STORAGE',
	'SYSTEM_ALERT_WINDOW',
])('no library can bring %s back', async (name) => {
	expect(permissionsIn(await appManifest())).toContainEqual({ name, removed: true });
});

test('Android has no listener or share target through which a message could arrive', async () => {
	const [application] = (await appManifest()).application;
	expect(application.service).toBeUndefined();
	expect(application.receiver).toBeUndefined();
	expect(JSON.stringify(application.activity)).not.toContain('action.SEND');
});

test('Android backs up and transfers nothing', async () => {
	const [application] = (await appManifest()).application;
	expect(application.$['android:allowBackup']).toBe('false');
	const file = application.$['android:dataExtractionRules'].slice(1);
	const xml = await XML.parseXMLAsync(generated(`android/app/src/main/res/${file}.xml`));
	for (const route of ['cloud-backup', 'device-transfer']) {
		const [rules] = xml['data-extraction-rules'][route];
		expect(rules.include).toBeUndefined();
		for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
			expect(rules.exclude).toContainEqual({ $: { domain, path: '.' } });
	}
});

test("iOS marks expo-sqlite's folder as not backed up before the app starts", () => {
	expect(generated('ios/*/AppDelegate.swift')).toMatch(
		/\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s
	);
	expect(readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8')).toContain(
		'documentDirectory?.appendingPathComponent("SQLite")'
	);
});

test('iOS asks for no permission, shares no files and has no entitlement', () => {
	const info = generated('ios/*/Info.plist');
	// The development launcher's own. Its build phase strips it from a release.
	expect(info.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
	expect(generated('ios/*.xcodeproj/project.pbxproj')).toContain(
		'Delete :NSLocalNetworkUsageDescription'
	);
	expect(info).not.toMatch(/UIFileSharingEnabled|UIBackgroundModes|ExcludeFromBackup/);
	expect(generated('ios/*/*.entitlements')).not.toContain('<key>');
});

test('neither platform fetches updates', async () => {
	const [application] = (await appManifest()).application;
	expect(application['meta-data']).toContainEqual({
		$: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
	});
	expect(generated('ios/*/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false/);
});

test('the app switcher gets a cover, and a prompt or a picker does not', () => {
	const delegate = generated('ios/*/AppDelegate.swift');
	expect(delegate).toMatch(
		/DidEnterBackground.*addSubview\(cover\).*WillEnterForeground.*removeFromSuperview/s
	);
	expect(delegate).not.toContain('WillResignActive');
	expect(generated('ios/*/SplashScreen.storyboard')).toContain('initialViewController=');
	expect(generated('android/app/src/main/java/**/MainActivity.kt')).toMatch(
		/import android\.os\.Build\n.*setRecentsScreenshotEnabled\(false\)/s
	);
});
