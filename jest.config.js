const phone = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	roots: ['<rootDir>/src/components'],
	testMatch: ['**/__tests__/*.test.tsx'],
	setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
	moduleNameMapper: {
		'\\.css$': '<rootDir>/test/jest/empty.js',
		'^@/(.*)$': '<rootDir>/src/$1',
	},
	transform: {
		'\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
	},
	transformIgnorePatterns: [
		'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@gorhom))',
	],
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
