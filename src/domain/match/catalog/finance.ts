export const FINANCE = {
	insurance: {
		icon: 'shield-checkmark-outline',
		nextBest: ['carInsurance'],
		names: 'insurance, takaful, تأمين',
		merchants: 'tawuniya, medgulf, التعاونية للتأمين، ميدغلف',
		wholeNames: 'walaa, malath, gig, axa, التعاونية، ملاذ',
		trades: 'insurance, takaful, تأمين، تكافل',
	},
	carInsurance: {
		within: 'insurance',
		nextBest: ['car'],
		names: 'car insurance, motor insurance, auto insurance, تأمين السيارة، تأمين المركبة',
		merchants: 'tameeni, bcare, تأميني',
	},
	healthInsurance: {
		within: 'insurance',
		nextBest: ['health'],
		names: 'health insurance, medical insurance, تأمين طبي، تأمين صحي',
		merchants: 'bupa, بوبا',
	},
	loan: {
		icon: 'card-outline',
		names: 'loan, instalments, installments, debt, financing, قرض، قروض، قسط، أقساط، تمويل، دين، ديون',
		merchants:
			'emkan, nayifat, tasheel finance, social development bank, بنك التنمية، النايفات',
		wholeNames: 'إمكان',
		trades: 'finance, financing, loan, تمويل، تقسيط، قرض',
	},
	payLater: {
		within: 'loan',
		names: 'bnpl, pay later, تقسيط',
		merchants: 'tabby, postpay, mispay, تابي',
		wholeNames: 'tamara, تمارا',
	},
	carLoan: {
		within: 'loan',
		names: `car loan, car payment, car instalment, car installment, car lease, car finance, auto loan,
			قسط السيارة، أقساط السيارة، قرض السيارة، تمويل السيارة`,
		trades: 'auto lease, auto finance, car loan, تمويل تأجيري',
	},
	mortgage: {
		within: 'loan',
		names: 'mortgage, home loan, قرض عقاري، تمويل عقاري، قسط البيت، رهن',
		trades: 'mortgage, home finance, تمويل عقاري',
	},
	creditCard: { within: 'loan', names: 'credit card, بطاقة ائتمانية، بطاقة ائتمان' },
	government: {
		icon: 'business-outline',
		names: 'government, govt, gov, حكومية، حكومي، حكومة، معاملات',
		merchants: 'absher, moi, najiz, balady, qiwa, zatca, أبشر، ناجز',
		trades: 'ministry, municipality, government, وزارة، بلدية، حكومية، أحوال مدنية',
	},
	residency: {
		within: 'government',
		names: 'iqama, residency, passport, dependents, إقامة، جواز، جوازات، مرافقين، تأشيرة',
		merchants: 'jawazat, muqeem',
		trades: 'passports, iqama, جوازات، إقامة',
	},
	fines: {
		within: 'government',
		nextBest: ['car'],
		names: 'fines, traffic fines, violations, مخالفات، مخالفة، مخالفات مرورية، ساهر',
		wholeNames: 'saher, ساهر، المرور',
		trades: 'traffic violations, traffic fines, مخالفات، مخالفات مرورية',
	},
	savings: {
		icon: 'trending-up-outline',
		names: 'savings, ادخار، توفير، تحويش، مدخرات',
		wholeNames: 'hakbah, هكبة',
	},
	reserve: { within: 'savings', names: 'emergency, emergency fund, طوارئ، جمعية' },
	investing: {
		within: 'savings',
		names: 'investment, investing, stocks, استثمار، استثمارات، أسهم',
		merchants:
			'derayah, abyan, wahed invest, sarwa, al rajhi capital, snb capital, دراية، الراجحي المالية',
	},
} as const;
