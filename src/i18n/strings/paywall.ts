import { bilingual } from '../bilingual';

export const paywall = bilingual(
	{
		title: 'Subscription',
		tier: { free: 'Free', premium: 'Premium', investment: 'Investment', bundle: 'Bundle' },
		includes: {
			free: 'Three goals with one scenario each, the monthly chart, and export of the last three months.',
			premium: 'Any number of goals, the daily chart, and export of all your history.',
			investment:
				'The capital and monthly saving of all three return scenarios, side by side.',
			bundle: 'Everything in Premium and in Investment.',
		},
		lock: {
			goals: 'More than three goals needs Premium or Bundle. You can also archive a goal to make room.',
			dailyChart: 'The daily chart needs Premium or Bundle.',
			exportMonths: 'Exporting all your history needs Premium or Bundle.',
			allScenarios: 'Comparing scenarios needs Investment or Bundle.',
		},
		noCharge: 'This build charges nothing. Buying only unlocks the tier for a month.',
		keepsData: 'When a subscription ends, all your data stays.',
		perMonth: '{{price}} a month',
		yours: 'Your tier',
		until: 'until {{date}}',
		expired: 'ended on {{date}}, with three days of grace',
		buy: 'Buy {{tier}}',
		restore: 'Restore purchase',
		approve: {
			title: 'Start {{tier}}?',
			message:
				'It lasts a month from today and replaces your current tier. Nothing is charged.',
			confirm: 'Confirm',
		},
		signIn: {
			title: 'Sign in first',
			message:
				'A subscription belongs to an account, so that it follows you to another phone.',
			confirm: 'Sign in',
		},
		bought: '{{tier}} is unlocked.',
		cancelled: 'Purchase cancelled. Nothing changed.',
		refused: 'The purchase did not go through. Nothing changed.',
		restored: '{{tier}} is restored.',
		nothingToRestore: 'This account has no subscription to restore.',
		unreachable: 'Could not reach your account. Your tier is unchanged.',
	},
	{
		title: 'الاشتراك',
		tier: { free: 'المجانية', premium: 'المميزة', investment: 'الاستثمارية', bundle: 'الشاملة' },
		includes: {
			free: 'ثلاثة أهداف بسيناريو واحد لكل منها، والرسم الشهري، وتصدير آخر ثلاثة أشهر.',
			premium: 'أهداف بلا حد، والرسم اليومي، وتصدير سجلّك كاملًا.',
			investment: 'رأس المال والادخار الشهري لسيناريوهات العائد الثلاثة جنبًا إلى جنب.',
			bundle: 'كل ما في الباقتين المميزة والاستثمارية.',
		},
		lock: {
			goals: 'لأكثر من ثلاثة أهداف تحتاج إلى الباقة المميزة أو الشاملة. ويمكنك أرشفة هدف لإفساح مكان.',
			dailyChart: 'الرسم اليومي يحتاج إلى الباقة المميزة أو الشاملة.',
			exportMonths: 'تصدير السجل كاملًا يحتاج إلى الباقة المميزة أو الشاملة.',
			allScenarios: 'مقارنة السيناريوهات تحتاج إلى الباقة الاستثمارية أو الشاملة.',
		},
		noCharge: 'هذه النسخة لا تخصم أي مبلغ. الشراء يفعّل الباقة لمدة شهر فقط.',
		keepsData: 'عند انتهاء الاشتراك تبقى بياناتك كلها.',
		perMonth: '{{price}} شهريًا',
		yours: 'باقتك الحالية',
		until: 'حتى {{date}}',
		expired: 'انتهت في {{date}}، مع مهلة ثلاثة أيام',
		buy: 'شراء الباقة {{tier}}',
		restore: 'استعادة الاشتراك',
		approve: {
			title: 'تفعيل الباقة {{tier}}؟',
			message: 'مدتها شهر من اليوم، وتحل محل باقتك الحالية. لن يُخصم أي مبلغ.',
			confirm: 'تأكيد',
		},
		signIn: {
			title: 'سجّل الدخول أولًا',
			message: 'الاشتراك مرتبط بحساب، لينتقل معك إلى أي هاتف آخر.',
			confirm: 'تسجيل الدخول',
		},
		bought: 'تم تفعيل الباقة {{tier}}.',
		cancelled: 'أُلغي الشراء ولم يتغيّر شيء.',
		refused: 'لم يتم الشراء ولم يتغيّر شيء.',
		restored: 'تمت استعادة الباقة {{tier}}.',
		nothingToRestore: 'لا يوجد في هذا الحساب اشتراك لاستعادته.',
		unreachable: 'تعذّر الوصول إلى حسابك. باقتك لم تتغيّر.',
	}
);
