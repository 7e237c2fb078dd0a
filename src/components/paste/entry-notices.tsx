import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isForeign, isUnrecognised, type ReviewEntry } from '@/domain/review';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

import { kindName, quotedAmount } from './reading-words';
import { SalaryOffer } from './salary-offer';

type Props = {
	entry: ReviewEntry;
	/** False for a message that is not spending, until the user asks to enter it by hand. */
	editable: boolean;
	onEnterByHand: () => void;
	runSalary: (work: () => Promise<void>) => void;
};

/** What the user should know of a message before its fields. */
export function EntryNotices({
	entry: { reading, duplicateOf },
	editable,
	onEnterByHand,
	runSalary,
}: Props) {
	const locale = useLocale();
	const { t } = locale;
	const { currency } = useSettings();
	const kind = kindName(locale, reading);

	if (isUnrecognised(reading))
		return <Notice title={t('paste.kinds.other')} message={t('paste.unrecognised')} />;
	if (kind !== null && !editable) {
		return (
			<>
				<Notice title={kind} message={t('paste.notSpending')} />
				<SalaryOffer reading={reading} run={runSalary} />
				<Button kind="secondary" label={t('paste.byHand')} onPress={onEnterByHand} />
			</>
		);
	}
	return (
		<>
			{duplicateOf && (
				<Notice
					tone="caution"
					icon="copy-outline"
					title={t('paste.duplicate')}
					message={t(`paste.duplicateOf.${duplicateOf}`)}
				/>
			)}
			{isForeign(reading, currency) && (
				<Notice
					tone="caution"
					icon="globe-outline"
					message={t('paste.foreign', {
						amount: quotedAmount(reading),
						currency: locale.currency(currency),
					})}
				/>
			)}
		</>
	);
}
