import { bilingual } from '../bilingual';

export const stores = bilingual(
	{
		title: 'Compare prices',
		dismiss: 'Close the list of stores',
		product: 'Product',
		blank: 'Enter a product to search for.',
		footnote:
			'No affiliation with any of these stores. Each opens its own search in your browser.',
		failed: 'Could not open the browser.',
	},
	{
		title: 'مقارنة الأسعار',
		dismiss: 'إغلاق قائمة المتاجر',
		product: 'المنتج',
		blank: 'أدخل المنتج الذي تبحث عنه.',
		footnote: 'لا صلة لنا بأي من هذه المتاجر. يُفتح بحث كل متجر في متصفحك.',
		failed: 'تعذّر فتح المتصفح.',
	}
);
