import { z } from 'zod';

import { amountText, nameText, notesText } from './form-rules';
import type { Currency } from './money';
import { EXPENSE_TYPES } from './records';

export const expenseForm = (currency: Currency) =>
	z.object({
		name: nameText,
		budget: amountText(currency, 'zero'),
		type: z.enum(EXPENSE_TYPES),
		recurring: z.boolean(),
		notes: notesText,
	});
