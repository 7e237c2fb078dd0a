require('react-native-gesture-handler/jestSetup');

jest.mock('@/db/device-connection', () => ({
	connectToDevice: async () => require('../support/node-connection').nodeConnection(),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest')
);
jest.mock('@gorhom/bottom-sheet', () => ({
	__esModule: true,
	...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: 'DateTimePicker',
	DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(844),
		measureFirstChildLayout: box(844),
		measureItemLayout: box(60),
	};
});
// The router's test library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
	...jest.requireActual('react-native-reanimated/mock'),
	useReducedMotion: () => false,
}));
