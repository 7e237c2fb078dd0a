import { EXPENSE_TYPES } from '@/domain/records';
import type { Locale } from '@/i18n/locales';

/** The label and options of an expense's type field. */
export const typeChoice = ({ t }: Locale) => ({
	label: t('expense.type'),
	options: EXPENSE_TYPES.map((value) => ({ value, label: t(`expense.types.${value}`) })),
});
