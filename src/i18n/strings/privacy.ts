import { bilingual } from '../bilingual';

export const privacy = bilingual(
	{
		title: 'Your data',
		topics: {
			guest: {
				title: 'It stays on this device',
				message:
					'As a guest, your budget is kept in the app’s own storage. It is not sent to any server, and it works without a connection.',
			},
			account: {
				title: 'On this device and in your account',
				message:
					'Your budget is kept here, and a copy is kept on the server with your email address so that your other devices can have it. Deleting your account removes that copy.',
			},
			stored: {
				title: 'What is stored',
				message:
					'Your salary, expenses, budgets, goals and settings; each transaction’s amount, merchant and date; and the expense you chose for each merchant.',
			},
			messages: {
				title: 'Your messages are never read',
				message:
					'The app has no access to them. It looks at the clipboard only when you tap Paste, works out the details on this device, and drops the text when you save or cancel.',
			},
			sold: {
				title: 'Nothing is sold',
				message:
					'Your data is not sold or shared for marketing. There are no adverts, no analytics and no crash reports.',
			},
			leaving: {
				title: 'What you can choose to send',
				message:
					'An export goes only where you send it. Comparing prices opens a store’s own site, which sees the words you searched for.',
			},
		},
		onlyCopy: {
			title: 'This is the only copy',
			phone: 'It is left out of your phone’s backups. If you lose the phone or remove the app, the budget is gone unless you exported it or signed in.',
			browser:
				'If you lose this device or the browser clears this site’s data, the budget is gone unless you exported it or signed in.',
		},
		erase: {
			action: 'Delete all local data',
			title: 'Delete all local data?',
			guest: 'Your salary, expenses, transactions, goals and settings will be deleted from this device. There is no other copy, and this cannot be undone.',
			account:
				'You will be signed out and everything will be deleted from this device. Nothing is deleted from the cloud: what has synced stays in the account {{email}}.',
			unsent_one: '1 change has not reached your account and will be lost.',
			unsent_other: '{{count}} changes have not reached your account and will be lost.',
			confirm: 'Delete everything',
			failed: 'Not everything could be deleted. Free some space on the device, then try again.',
		},
		startAgain: {
			action: 'Delete it and start again',
			title: 'Delete the damaged data?',
			message:
				'All that is stored on this device will be deleted, even the parts that are still whole. This cannot be undone. If you have an account, signing in brings back what had synced.',
		},
		recovery: {
			otherTab: {
				title: 'Open in another tab',
				message:
					'Your budget can be open in one tab at a time. Close the other tab, and it will open here by itself.',
			},
			insecure: {
				title: 'This address is not secure',
				message:
					'Browsers let the app store a budget only at an address that starts with https, or on localhost. Open it there.',
			},
			newer: {
				title: 'Update the app',
				message:
					'Your budget was saved by a newer version of the app. It has not been changed, and will open once you update.',
			},
			damaged: {
				title: 'Your data could not be read',
				message:
					'The file that holds your budget looks damaged. The app has deleted nothing. Restart the device, then try again.',
			},
			full: {
				title: 'The device is full',
				message:
					'There is not enough space to open your budget. Nothing has been deleted. Free some space, then try again.',
			},
			failed: {
				title: 'Your budget could not be opened',
				message:
					'The device’s storage did not answer. Nothing has been deleted. Check that there is free space, then try again.',
			},
			crashed: {
				title: 'Something went wrong',
				message: 'This screen could not be shown. Nothing that you saved has been changed.',
			},
		},
	},
	{
		title: 'بياناتك',
		topics: {
			guest: {
				title: 'تبقى على هذا الجهاز',
				message:
					'في وضع الضيف تُحفظ ميزانيتك في مساحة التطبيق الخاصة. لا تُرسل إلى أي خادم، وتعمل دون اتصال.',
			},
			account: {
				title: 'على هذا الجهاز وفي حسابك',
				message:
					'ميزانيتك محفوظة هنا، ونسخة منها على الخادم مع بريدك الإلكتروني لتصل إلى أجهزتك الأخرى. حذف حسابك يزيل تلك النسخة.',
			},
			stored: {
				title: 'ما الذي يُحفظ',
				message:
					'راتبك ومصروفاتك وميزانياتك وأهدافك وإعداداتك، ومبلغ كل عملية وتاجرها وتاريخها، والمصروف الذي اخترته لكل تاجر.',
			},
			messages: {
				title: 'رسائلك لا تُقرأ أبدًا',
				message:
					'لا يملك التطبيق صلاحية الوصول إليها. يقرأ الحافظة فقط حين تضغط «لصق»، ويستخرج التفاصيل على جهازك، ثم يتخلص من النص عند الحفظ أو الإلغاء.',
			},
			sold: {
				title: 'لا شيء يُباع',
				message: 'بياناتك لا تُباع ولا تُشارك لأغراض التسويق. لا إعلانات ولا تتبّع ولا تقارير أعطال.',
			},
			leaving: {
				title: 'ما ترسله باختيارك',
				message:
					'الملف المصدَّر يذهب إلى حيث ترسله فقط. ومقارنة الأسعار تفتح موقع المتجر نفسه، فيرى الكلمات التي بحثت عنها.',
			},
		},
		onlyCopy: {
			title: 'هذه هي النسخة الوحيدة',
			phone: 'لا تدخل في النسخ الاحتياطية لهاتفك. إن فقدت الهاتف أو حذفت التطبيق ضاعت الميزانية، ما لم تكن صدّرتها أو سجّلت الدخول.',
			browser:
				'إن فقدت هذا الجهاز أو مسح المتصفح بيانات هذا الموقع ضاعت الميزانية، ما لم تكن صدّرتها أو سجّلت الدخول.',
		},
		erase: {
			action: 'حذف كل البيانات المحلية',
			title: 'حذف كل البيانات المحلية؟',
			guest: 'سيُحذف راتبك ومصروفاتك وعملياتك وأهدافك وإعداداتك من هذا الجهاز. لا توجد نسخة أخرى، ولا يمكن التراجع.',
			account:
				'سيُسجَّل خروجك ويُحذف كل شيء من هذا الجهاز. لن يُحذف شيء من السحابة: ما تمت مزامنته يبقى في الحساب {{email}}.',
			unsent_zero: 'كل التغييرات وصلت إلى حسابك.',
			unsent_one: 'تغيير واحد لم يصل إلى حسابك وسيضيع.',
			unsent_two: 'تغييران لم يصلا إلى حسابك وسيضيعان.',
			unsent_few: '{{count}} تغييرات لم تصل إلى حسابك وستضيع.',
			unsent_many: '{{count}} تغييرًا لم تصل إلى حسابك وستضيع.',
			unsent_other: '{{count}} تغيير لم تصل إلى حسابك وستضيع.',
			confirm: 'حذف كل شيء',
			failed: 'تعذّر حذف كل البيانات. وفّر مساحة في الجهاز ثم أعد المحاولة.',
		},
		startAgain: {
			action: 'حذفها والبدء من جديد',
			title: 'حذف البيانات التالفة؟',
			message:
				'سيُحذف كل ما هو محفوظ على هذا الجهاز، حتى الأجزاء السليمة، ولا يمكن التراجع. إن كان لديك حساب فتسجيل الدخول يعيد ما تمت مزامنته.',
		},
		recovery: {
			otherTab: {
				title: 'مفتوحة في تبويب آخر',
				message: 'تُفتح ميزانيتك في تبويب واحد فقط. أغلق التبويب الآخر وستُفتح هنا تلقائيًا.',
			},
			insecure: {
				title: 'هذا العنوان غير آمن',
				message:
					'لا تسمح المتصفحات بحفظ الميزانية إلا على عنوان يبدأ بـ https أو على localhost. افتح التطبيق من هناك.',
			},
			newer: {
				title: 'حدّث التطبيق',
				message:
					'حُفظت ميزانيتك بإصدار أحدث من التطبيق. لم يتغيّر فيها شيء، وستُفتح بعد التحديث.',
			},
			damaged: {
				title: 'تعذّرت قراءة بياناتك',
				message:
					'يبدو أن ملف ميزانيتك تالف. لم يحذف التطبيق شيئًا. أعد تشغيل الجهاز ثم حاول مرة أخرى.',
			},
			full: {
				title: 'مساحة الجهاز ممتلئة',
				message:
					'لا توجد مساحة كافية لفتح ميزانيتك. لم يُحذف شيء. وفّر بعض المساحة ثم أعد المحاولة.',
			},
			failed: {
				title: 'تعذّر فتح ميزانيتك',
				message:
					'لم تستجب ذاكرة التخزين. لم يُحذف شيء. تأكد من وجود مساحة كافية ثم أعد المحاولة.',
			},
			crashed: { title: 'حدث خطأ', message: 'تعذّر عرض هذه الشاشة. لم يتغيّر شيء مما حفظته.' },
		},
	}
);
