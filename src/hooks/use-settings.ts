import { DEFAULT_SETTINGS, type UserSettings } from '@/db/users';
import { useDatabase } from '@/store/database';

export function useSettings(): UserSettings {
	return useDatabase((state) => state.user) ?? DEFAULT_SETTINGS;
}
