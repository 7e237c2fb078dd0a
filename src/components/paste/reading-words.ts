import type { Reading } from '@/domain/paste/reading';
import type { Locale } from '@/i18n/locales';

/** What a message is, when it is not spending. */
export function kindName({ t }: Locale, { kind, detail }: Reading): string | null {
	return kind === 'spend' || kind === 'refund' ? null : t(`paste.kinds.${detail ?? kind}`);
}

/** The amount as the message gives it, in its own currency. */
export const quotedAmount = ({ amount, currency }: Reading): string =>
	[currency, amount].filter(Boolean).join(' ');
