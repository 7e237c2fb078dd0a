import { bilingual } from '../bilingual';

export const charts = bilingual(
	{
		view: 'View',
		monthly: 'Monthly',
		daily: 'Daily',
		month: 'Month',
		day: 'Day',
		salary: 'Salary',
		planned: 'Planned',
		actual: 'Actual',
		spentSoFar: 'Actual so far',
		pace: 'Budget pace',
		none: 'not set',
		monthlyDescription:
			'Bars of salary, planned and actual for the last six months. The figures follow.',
		dailyDescription:
			'A line of the month’s spending so far, against an even budget pace. The figures follow.',
		empty: 'No spending recorded yet.',
		record: 'Record spending',
	},
	{
		view: 'طريقة العرض',
		monthly: 'شهري',
		daily: 'يومي',
		month: 'الشهر',
		day: 'اليوم',
		salary: 'الراتب',
		planned: 'المخطط',
		actual: 'الفعلي',
		spentSoFar: 'الفعلي التراكمي',
		pace: 'وتيرة الميزانية',
		none: 'غير محدد',
		monthlyDescription: 'أعمدة للراتب والمخطط والفعلي في آخر ستة أشهر. تليها الأرقام.',
		dailyDescription: 'خط للإنفاق التراكمي في الشهر مقابل وتيرة منتظمة للميزانية. تليه الأرقام.',
		empty: 'لم يُسجَّل أي إنفاق بعد.',
		record: 'تسجيل إنفاق',
	}
);
