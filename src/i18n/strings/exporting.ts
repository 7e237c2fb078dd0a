import { bilingual } from '../bilingual';

export const exporting = bilingual(
	{
		title: 'Export CSV',
		range: '{{first}} to {{last}}',
		allHistory: 'All your history',
		transactions_one: '{{count}} transaction',
		transactions_other: '{{count}} transactions',
		about: 'A file for Excel or any spreadsheet, with each transaction’s date, amount, merchant and expense.',
		limited: 'Your tier exports this month and the two before it.',
		unlock: 'Export all history',
		export: 'Export',
		working: 'Preparing the file…',
		failed: 'Could not export. Check that the device has free space, then try again.',
	},
	{
		title: 'تصدير CSV',
		range: 'من {{first}} إلى {{last}}',
		allHistory: 'سجلّك كاملًا',
		transactions_zero: 'لا توجد عمليات',
		transactions_one: 'عملية واحدة',
		transactions_two: 'عمليتان',
		transactions_few: '{{count}} عمليات',
		transactions_many: '{{count}} عملية',
		transactions_other: '{{count}} عملية',
		about: 'ملف يُفتح في Excel أو أي برنامج جداول، فيه تاريخ كل عملية ومبلغها وتاجرها ومصروفها.',
		limited: 'باقتك تصدّر هذا الشهر والشهرين السابقين له.',
		unlock: 'تصدير السجل كاملًا',
		export: 'تصدير',
		working: 'جارٍ تجهيز الملف…',
		failed: 'تعذّر التصدير. تأكد من وجود مساحة كافية في الجهاز ثم أعد المحاولة.',
	}
);
