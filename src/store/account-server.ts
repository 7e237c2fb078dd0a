import { Platform } from 'react-native';

/** Null in a phone build that was given no address: accounts are then unavailable. */
export const SERVER_URL: string | null =
	process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? location.origin : null);
