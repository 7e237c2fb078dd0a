import { QueryClient } from '@tanstack/react-query';

/** Caches what screens have read from SQLite, until the next commit. */
export const queries = new QueryClient({
	defaultOptions: {
		queries: {
			networkMode: 'always',
			staleTime: Infinity,
			gcTime: 60_000,
			retry: false,
			throwOnError: true,
		},
	},
});
