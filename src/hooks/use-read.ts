import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';

import type { Sql } from '@/db/rows';
import { database } from '@/store/database';

import { useIsShown } from './use-is-shown';

type Reader<T> = (db: Sql) => Promise<T>;

export const readOptions = <T>(queryKey: QueryKey, read: Reader<T>) => ({
	queryKey,
	queryFn: () => database().read(read),
});

/**
 * Reads again after every commit; a covered screen waits until it is shown. `key` names everything
 * that the read depends on. Undefined only until the first answer.
 */
export function useRead<T>(key: QueryKey, read: Reader<T>): T | undefined {
	const subscribed = useIsShown();
	return useQuery({ ...readOptions(key, read), subscribed, placeholderData: keepPreviousData })
		.data;
}

/** Reads once, never from the cache: for the values that a form starts with. */
export function useReadOnce<T>(read: Reader<T>): T | undefined {
	return useQuery({ ...readOptions([useId()], read), staleTime: 'static', gcTime: 0 }).data;
}
