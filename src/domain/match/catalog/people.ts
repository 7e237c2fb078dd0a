export const PEOPLE = {
	health: {
		icon: 'medkit-outline',
		names: 'health, healthcare, medical, صحة، علاج، طبي، طبية، رعاية صحية',
	},
	pharmacy: {
		within: 'health',
		names: 'pharmacy, medicine, medication, meds, صيدلية، أدوية، دواء',
		merchants: 'nahdi, nahdi medical, nahdi online, al dawaa, iherb, النهدي، النهدي الطبية',
		wholeNames: 'whites, boots, kunooz, الدواء، وايتس',
		trades: 'pharmacy, pharma, chemist, drugstore, saydaliyat, saidaliat, صيدلية، صيدليات',
	},
	clinic: {
		within: 'health',
		names: 'doctor, clinic, hospital, طبيب، دكتور، عيادة، مستشفى',
		merchants: `sulaiman al habib, dr sulaiman al habib, mouwasat, fakeeh care, saudi german,
			mediclinic, nahdi care, سليمان الحبيب، المواساة`,
		trades: `hospital, clinic, polyclinic, medical center, medical centre, medical complex,
			laboratory, mustashfa, مستشفى، مستوصف، عيادة، عيادات، مجمع طبي، مختبر، مختبرات`,
		weakTrades: 'medical, طبي',
	},
	dentist: {
		within: 'health',
		names: 'dentist, dental, braces, أسنان، طبيب أسنان، تقويم',
		trades: 'dental, dental clinic, dentist, dentistry, أسنان',
	},
	optician: {
		within: 'health',
		names: 'glasses, lenses, نظارات، نظارة، عدسات',
		merchants: 'eyewa',
		wholeNames: 'magrabi, مغربي',
		trades: 'optical, optics, opticians, نظارات، بصريات',
	},
	gym: {
		icon: 'barbell-outline',
		names: 'gym, fitness, sports, workout, نادي، جيم، رياضة، لياقة، نادي رياضي',
		merchants:
			'fitness time, leejam, body masters, puregym, gymnation, وقت اللياقة، لجام، بودي ماسترز',
		trades: 'gym, fitness, crossfit, pilates, yoga, padel, لياقة، نادي رياضي، بادل',
	},
	personalCare: {
		icon: 'cut-outline',
		names: 'personal care, self care, beauty, grooming, عناية، عناية شخصية، تجميل',
	},
	barber: {
		within: 'personalCare',
		names: 'barber, haircut, salon, hair, spa, حلاق، حلاقة، صالون، مشغل، كوافير',
		trades: `barber, barbershop, salon, saloon, hairdresser, nails, massage, hallaq, حلاق، حلاقة،
			صالون، مشغل، كوافير`,
		weakTrades: 'spa, سبا',
	},
	cosmetics: {
		within: 'personalCare',
		nextBest: ['shopping'],
		names: 'cosmetics, makeup, skincare, perfume, مكياج، عطور، عطر',
		merchants: `sephora, nice one, golden scent, arabian oud, bath body works, bath and body works,
			body shop, abdul samad al qurashi, سيفورا، نايس ون، قولدن سنت، عبدالصمد القرشي`,
		trades: 'cosmetics, perfumes, عطور، مستحضرات تجميل',
		weakTrades: 'beauty, oud, عود',
	},
	laundry: {
		within: 'personalCare',
		names: 'laundry, dry cleaning, مغسلة، غسيل، غسيل ملابس',
		trades: 'laundry, dry clean, dry cleaners, maghsalat, maghsala, مغسلة، مغاسل، مغسلة ملابس',
	},
	education: {
		icon: 'school-outline',
		names: 'education, study, learning, تعليم، دراسة، دراسية',
	},
	school: {
		within: 'education',
		names: 'school, tuition, مدرسة، مدارس',
		trades: 'school, madaris, مدرسة، مدارس',
	},
	university: {
		within: 'education',
		names: 'university, college, جامعة، كلية',
		trades: 'university, college, جامعة، كلية',
	},
	courses: {
		within: 'education',
		names: 'courses, training, lessons, tutor, دورات، دورة، كورسات، دروس',
		merchants: 'udemy, coursera, duolingo, cambly, british council, noon academy, qiyas',
		trades: 'institute, training center, معهد، تدريب',
	},
	books: {
		within: 'education',
		nextBest: ['shopping'],
		names: 'books, stationery, school supplies, كتب، قرطاسية، مكتبة، أدوات مدرسية',
		merchants: 'kindle, kinokuniya',
		trades: 'bookstore, bookshop, books, stationery, maktabat, مكتبة، قرطاسية',
	},
	children: {
		icon: 'happy-outline',
		names: 'kids, children, child, baby, أطفال، أولاد، عيال، طفل، بيبي',
		merchants: 'mothercare, babyshop, mumzworld, firstcry, mamas papas, مذركير، بيبي شوب',
	},
	toys: {
		within: 'children',
		names: 'toys, ألعاب أطفال',
		merchants: 'toys r us, lego, hamleys',
		trades: 'toy, ألعاب أطفال',
	},
	nursery: {
		within: 'children',
		nextBest: ['education'],
		names: 'nursery, daycare, childcare, kindergarten, حضانة، روضة',
		trades: 'nursery, daycare, kindergarten, preschool, حضانة، روضة أطفال',
	},
	babyCare: {
		within: 'children',
		names: 'diapers, nappies, baby food, baby milk, حفاضات، حفائظ',
	},
	family: {
		icon: 'people-outline',
		names: `family, family support, parents, mother, father, mom, mum, dad, wife, allowance,
			remittance, أهل، عائلة، أسرة، والدين، والدة، والد، أمي، أبوي، زوجة، نفقة`,
		merchants:
			'western union, moneygram, enjaz, tahweel al rajhi, ويسترن يونيون، تحويل الراجحي',
	},
	gifts: {
		icon: 'gift-outline',
		names: 'gifts, presents, هدايا، هدية',
		merchants: 'floward, yougotagift, patchi, فلاورد، باتشي',
		trades: 'gift, flower, florist, هدايا، زهور',
	},
	occasions: {
		within: 'gifts',
		names: 'occasions, eid, eidiya, wedding, birthday, مناسبات، عيد، عيدية، عيديات، زواج',
	},
	charity: {
		icon: 'heart-outline',
		names: 'charity, donations, sadaqah, sadaqa, giving, صدقة، صدقات، تبرع، تبرعات',
		merchants:
			'ehsan platform, jood eskan, ksrelief, red crescent, unicef, منصة إحسان، جود الإسكان',
		wholeNames: 'ehsan, ehsan sa, إحسان',
		trades: 'charity, charitable, donation, خيرية، جمعية البر، تبرع، تبرعات، أيتام',
	},
	zakat: { within: 'charity', names: 'zakat, zakah, زكاة', merchants: 'zakaty, زكاتي' },
} as const;
