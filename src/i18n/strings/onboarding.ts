import { bilingual } from '../bilingual';

export const onboarding = bilingual(
	{
		plan: {
			title: 'Plan your salary',
			message: 'Give each expense a budget, and see what is safe to spend each day.',
		},
		paste: {
			title: 'Paste your bank’s messages',
			message: 'They are read on this device, only when you paste them. You review each one.',
		},
		warn: {
			title: 'Know in time',
			message: 'Hear that a budget is heading over while you can still adjust the month.',
		},
		panel: 'Panel {{number}} of 3',
		guest: 'Continue as guest',
		guestHint: 'A guest’s data stays on this device.',
		signIn: 'Sign in',
	},
	{
		plan: {
			title: 'خطّط لراتبك',
			message: 'حدّد ميزانية لكل بند، واعرف كم يمكنك أن تصرف كل يوم.',
		},
		paste: {
			title: 'الصق رسائل بنكك',
			message: 'تُقرأ على جهازك فقط وحين تلصقها، وتراجع كل واحدة بنفسك.',
		},
		warn: {
			title: 'اعرف قبل فوات الأوان',
			message: 'ننبّهك حين يتجه بند إلى تجاوز ميزانيته وما زال في الشهر متّسع.',
		},
		panel: 'اللوحة {{number}} من 3',
		guest: 'المتابعة كضيف',
		guestHint: 'بيانات الضيف تبقى على هذا الجهاز.',
		signIn: 'تسجيل الدخول',
	}
);
