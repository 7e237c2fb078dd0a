import { Button } from '@/components/ui/button';
import { saveSalary } from '@/db/month-plans';
import { monthOf } from '@/domain/calendar';
import type { Reading } from '@/domain/paste/reading';
import { homeAmount } from '@/domain/review';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { database } from '@/store/database';
import { toast } from '@/store/toast';

/** A salary credit can set its month's salary. `run` decides what follows the write. */
export function SalaryOffer({
	reading,
	run,
}: {
	reading: Reading;
	run: (work: () => Promise<void>) => void;
}) {
	const locale = useLocale();
	const { t } = locale;
	const today = useToday();
	const salaryAmount = homeAmount(reading, useSettings().currency);
	if (reading.detail !== 'salary' || !salaryAmount) return null;
	const salaryDate = reading.date ?? today;
	const month = monthOf(salaryDate);
	const save = async () => {
		await database().write((writer) => saveSalary(writer, { month, salaryAmount, salaryDate }));
		toast({ message: t('paste.salarySet', { month: locale.month(month) }) });
	};
	return (
		<Button
			label={t('paste.setSalary', {
				amount: locale.amount(salaryAmount),
				month: locale.month(month),
			})}
			onPress={() => run(save)}
		/>
	);
}
