import { Field } from '@/components/ui/field';
import { Box } from '@/components/ui/primitives';
import { Select } from '@/components/ui/select';
import type { UserSettings } from '@/db/users';
import { CURRENCIES } from '@/domain/money';
import { LAST_SALARY_DAY } from '@/domain/records';
import { useLocale } from '@/hooks/use-locale';

const DAYS = Array.from({ length: LAST_SALARY_DAY }, (_, index) => ({
	value: index + 1,
	label: String(index + 1),
}));

/** The currency and the salary day, in onboarding and in Settings. */
export function PayFields({
	settings,
	onChange,
}: {
	settings: UserSettings;
	onChange: (change: Partial<UserSettings>) => void;
}) {
	const locale = useLocale();
	const { t } = locale;
	const currencies = CURRENCIES.map((value) => ({ value, label: locale.currency(value) }));
	return (
		<Box className="flex-row flex-wrap gap-3">
			<Box className="min-w-32 flex-1">
				<Field label={t('settings.currency')}>
					<Select
						label={t('settings.currency')}
						options={currencies}
						value={settings.currency}
						onChange={(currency) => onChange({ currency })}
					/>
				</Field>
			</Box>
			<Box className="min-w-32 flex-1">
				<Field label={t('settings.salaryDay')}>
					<Select
						label={t('settings.salaryDay')}
						options={DAYS}
						value={settings.salaryDay}
						onChange={(salaryDay) => onChange({ salaryDay })}
					/>
				</Field>
			</Box>
		</Box>
	);
}
