import { bilingual } from '../bilingual';

/** What a form says beside a field. The form schemas give these keys as their messages. */
export const problem = bilingual(
	{
		empty: 'Enter an amount.',
		notNumber: 'Use digits only, like 1,250.50.',
		ambiguous: 'The separators can be read in more than one way. Write it like 1,250.50.',
		thirdDecimal: 'Use at most two decimals. For thousands, write 1250 or 1,250.',
		tooLarge: 'The largest amount is 999,999,999.99.',
		notPositive: 'Enter an amount above zero.',
		negative: 'The amount cannot be negative.',
		nameEmpty: 'Enter a name.',
		nameTooLong: 'Use at most 60 characters.',
		notesTooLong: 'Use at most 500 characters.',
		badDate: 'Choose a date between 2000 and 2099.',
		moreThanAvailable: 'That is more than there is to move.',
	},
	{
		empty: 'أدخل المبلغ.',
		notNumber: 'استخدم الأرقام فقط، مثل 1,250.50.',
		ambiguous: 'الفواصل تحتمل أكثر من قراءة. اكتبه مثل 1,250.50.',
		thirdDecimal: 'استخدم خانتين عشريتين على الأكثر. للآلاف اكتب 1250 أو 1,250.',
		tooLarge: 'أكبر مبلغ هو 999,999,999.99.',
		notPositive: 'أدخل مبلغًا أكبر من صفر.',
		negative: 'لا يمكن أن يكون المبلغ سالبًا.',
		nameEmpty: 'أدخل الاسم.',
		nameTooLong: 'استخدم 60 حرفًا على الأكثر.',
		notesTooLong: 'استخدم 500 حرف على الأكثر.',
		badDate: 'اختر تاريخًا بين 2000 و2099.',
		moreThanAvailable: 'هذا أكثر من المتاح للنقل.',
	}
);
