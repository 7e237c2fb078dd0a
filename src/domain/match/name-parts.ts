import { lazySet } from './words';

// The lists down to COMMON_WORDS shape the merchant key, which is stored. An entry that changes a
// name's key can leave the rule for that name unmatched until it is taught again.

/** Payment processors, dropped wherever they lead a name. */
export const PROCESSORS = lazySet(`
	paypal, paytabs, hyperpay, geidea, payfort, myfatoorah, moyasar, paymob, ziina, telr, sumup,
	zettle, izettle, nearpay, paylink, clickpay, edfapay, urway, mamopay, ccavenue, razorpay, adyen,
	2checkout, xsolla, sadad, pos, www, سداد`);

/** Processors whose name is also a word or a merchant, dropped only before an asterisk. */
export const STARRED_PROCESSORS = lazySet(`
	google, sq, tap, mf, pp, sp, tst, fs, dri, 2co, cko, aps, pt, hp, iz, ztl, fawry, stripe, paddle,
	paddlenet, payu, mamo, salla, zid, foodics, checkout, noonpay, tabby, tamara, applepay, mada`);

/** Dropped anywhere in a name. */
export const COMPANY_FORMS = lazySet(`
	co, company, corp, corporation, inc, llc, ltd, limited, est, establishment, wll, plc, pjsc, jsc,
	cjsc, fze, fzco, fzc, fz, fzllc, dmcc, spc, saog, saoc, gmbh, sarl, pvt, pte, pty, trading, trdg,
	trd, sharikat, sharekat, shrkt, muassasat, moassasat, شركة، الشركة، مؤسسة، المحدودة، محدودة،
	للتجارة، التجارية، ذمم، مساهمة، مقفلة`);

/** Dropped from the end of a name, like places. */
export const ENDINGS = lazySet(`
	ab, bv, b v, nv, ag, l l c, w l l, ذ م م، ش م ع، com, and, for, no, br, tid, terminal, pending`);

export const PLACES = lazySet(`
	sa, sau, ksa, saudi, saudi arabia, ae, are, uae, united arab emirates, kw, kwt, kuwait, bh, bhr,
	bahrain, om, omn, oman, qa, qat, qatar, eg, egy, egypt, jo, jor, jordan, us, usa, uk, gb, gbr, ie,
	irl, nl, nld, lu, lux, se, swe, de, deu, fr, fra, es, esp, tr, tur, in, ind, sg, sgp, ca, ny, wa,
	riyadh, riyad, ruh, jeddah, jiddah, jedda, jed, makkah, mecca, madinah, madina, medina, dammam,
	dmm, khobar, dhahran, jubail, qatif, ahsa, hasa, hofuf, mubarraz, taif, tabuk, abha, hail,
	khamis mushait, buraidah, buraydah, unaizah, qassim, jazan, jizan, najran, yanbu, kharj, baha,
	arar, sakaka, hafar al batin, diriyah, rabigh, eastern region, olaya, malaz, malqa, rawdah,
	tahlia, sulimaniyah, dubai, dxb, abu dhabi, auh, sharjah, shj, ajman, al ain, fujairah,
	ras al khaimah, jlt, difc, deira, barsha, jumeirah, motor city, doha, lusail, manama, muharraq,
	riffa, kuwait city, salmiya, hawally, muscat, seeb, qurum, salalah, sohar, amman, cairo, giza,
	alexandria, istanbul, london, dublin, cork, amsterdam, luxembourg, stockholm, paris, madrid,
	berlin, singapore, new york, san francisco, los gatos, seattle,
	السعودية، المملكة العربية السعودية، الإمارات، الكويت، البحرين، قطر، عمان، مصر، الرياض، جدة، مكة،
	مكة المكرمة، المدينة، المدينة المنورة، الدمام، الخبر، الظهران، الجبيل، القطيف، الأحساء، الهفوف،
	الطائف، تبوك، أبها، حائل، خميس مشيط، بريدة، عنيزة، القصيم، جازان، جيزان، نجران، ينبع، الخرج،
	الباحة، عرعر، سكاكا، حفر الباطن، الدرعية، العليا، الملز، دبي، أبوظبي، الشارقة، الدوحة، المنامة،
	مسقط، القاهرة`);

/** Words that many unrelated businesses start with, so that they identify none of them. */
export const COMMON_WORDS = lazySet(`
	al, el, the, of, and, for, bin, abu, new, national, international, united, general, global,
	golden, modern, advanced, american, arab, arabia, arabian, gulf, emirates, middle, east, first,
	royal, express, air, fly, bank, university, college, school, ministry, hospital, clinic, medical,
	pharmacy, restaurant, restaurants, cafeteria, cafe, coffee, bakery, market, markets, supermarket,
	hypermarket, super, hyper, mini, grocery, store, stores, shop, mall, center, centre, hotel,
	laundry, salon, gas, fuel, petrol, station, service, services, online, payment, purchase,
	transfer, tamwinat, tamwenat, tamweenat, baqala, baqalat, aswaq, matam, mataam, mahattat,
	maktabat, maghsalat, saydaliyat, مطعم، مطاعم، مقهى، كافيه، بوفية، مخبز، مخابز، تموينات، بقالة،
	أسواق، سوق، سوبر، ماركت، سوبرماركت، صيدلية، صيدليات، محطة، محطات، مكتبة، مغسلة، مستشفى، مجمع،
	مركز، عيادات، مدارس، مدرسة، جامعة، بنك، مصرف، فندق، متجر، محل، خطوط، طيران، وزارة، أمانة، خدمات،
	موسم، وطنية، عربية، متحدة، عالمية، بن، أبو`);

/** A word that, after a brand, names another business of the same group: UBER EATS, STC PAY. */
export const SIDELINES = lazySet(`
	eats, food, pay, cash, money, wallet, bank, capital, finance, takaful, insurance, prime, fresh,
	mart, minutes, quik, music, tv, cloud, باي، فود، بنك، تكافل، تمويل، تأمين، مالية`);

/** Brands with such businesses, after which even one more letter may start another name. */
export const GROUPS = lazySet(`
	uber, careem, talabat, hungerstation, noon, amazon, apple, google, samsung, stc, mobily, zain,
	vodafone, rajhi, alrajhi, أوبر، كريم، طلبات، نون، أمازون، موبايلي، زين، الراجحي`);

/** Transfers name people, and a shared given name says nothing about who was paid. */
const GIVEN_NAMES = lazySet(`
	mohammed, mohammad, mohamed, muhammad, muhammed, mohd, ahmed, ahmad, ali, omar, khalid, khaled,
	fahad, fahd, saad, saud, saeed, said, salem, saleh, salman, sultan, faisal, nasser, naser, majed,
	majid, turki, bader, badr, bandar, nawaf, naif, nayef, talal, waleed, walid, yasser, yousef,
	yousuf, youssef, yusuf, ibrahim, ismail, hassan, hussain, hussein, hamad, hamza, mahmoud, mansour,
	mustafa, mostafa, meshal, mishal, mubarak, osama, othman, rashed, rashid, rayan, sami, sulaiman,
	suliman, tariq, ziyad, adel, imran, abd,
	fatima, fatimah, aisha, khadijah, maryam, mariam, noura, norah, nora, sara, sarah, reem, hind,
	huda, maha, mona, amal, layla, lama, john, james, david, michael, maria, mary, christopher,
	alexander, elizabeth, محمد، أحمد، علي، عمر، خالد، فهد، سعد، سعود، سعيد، سالم، صالح، سلمان، سلطان،
	فيصل، ناصر، ماجد، تركي، بدر، بندر، نواف، نايف، طلال، وليد، ياسر، يوسف، إبراهيم، إسماعيل، حسن،
	حسين، حمد، حمزة، محمود، منصور، مصطفى، مشعل، مبارك، أسامة، عثمان، راشد، ريان، سامي، سليمان، طارق،
	زياد، عادل، عبد، فاطمة، عائشة، خديجة، مريم، نورة، سارة، ريم، هند، هدى، مها، منى، أمل، ليلى`);

export const isGivenName = (word: string): boolean =>
	GIVEN_NAMES().has(word) || /^(?:abd[aeu]l|عبدال)/.test(word);
