import budget from '../../drizzle/0000_budget.sql';

/** In order. A released script never changes. */
export const MIGRATION_SCRIPTS = [budget];
