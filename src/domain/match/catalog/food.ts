export const FOOD = {
	groceries: {
		icon: 'cart-outline',
		nextBest: ['food', 'home'],
		names: `groceries, grocery, supermarket, hypermarket, market, provisions, baqala, maqadi,
			بقالة، مقاضي، سوبرماركت، تموين، تموينات، مواد غذائية، أغراض البيت، مؤونة، راشن، ماجلة`,
		merchants: `panda, hyper panda, azizia panda, othaim, abdullah al othaim, danube, bin dawood,
			tamimi markets, tamimi global, carrefour, lulu hyper, lulu saudi, lulu express, nesto,
			farm superstores, manuel market, spinneys, waitrose, choithrams, union coop, sultan center,
			al meera, alosra, monoprix, geant, cozmo, seoudi, kazyon, breadfast, hyper one, instashop,
			nana direct, ninja retail, ana ninja, talabat mart, noon minutes, noon grocery, careem quik,
			amazon fresh, hungerstation market, almarai, nadec, circle k, 7 eleven, walmart, tesco, lidl,
			costco, بنده، باندا، هايبر بنده، العثيم، عبدالله العثيم، الدانوب، بن داود، أسواق التميمي،
			كارفور، لولو هايبر، نستو، أسواق المزرعة، مانويل، المراعي، نادك`,
		wholeNames: `tamimi, lulu, nana, ninja, raya, sadhan, spar, aldi, manuel, التميمي، لولو، نعناع،
			نينجا، السدحان`,
		trades: `supermarket, hypermarket, superstore, minimarket, minimart, grocery, foodstuff,
			food market, fish market, butcher, butchery, vegetables, fruits, poultry, dairy, tamwinat,
			tamwenat, tamweenat, tamoinat, baqala, baqalat, bakala, malhamat, سوبرماركت، هايبرماركت،
			تموينات، بقالة، مواد غذائية، ملحمة، لحوم، خضار، خضروات، فواكه، دواجن، ألبان، تمور`,
		weakTrades: 'market, mart, hyper, coop, aswaq, أسواق، ماركت، هايبر',
	},
	bakery: {
		within: 'groceries',
		names: 'bakery, bread, خبز، مخبز',
		trades: 'bakery, bakeshop, makhbaz, makhabez, مخبز، مخابز، أفران',
	},
	food: {
		icon: 'nutrition-outline',
		names: 'food, meals, أكل، طعام، غذاء، وجبات، مأكولات',
	},
	dining: {
		icon: 'restaurant-outline',
		nextBest: ['food'],
		names: `restaurants, dining, dining out, eating out, eat out, fast food, takeaway, takeout,
			مطاعم، مطعم، أكل برا، أكل خارجي، وجبات سريعة`,
		merchants: `albaik, kudu, herfy, mcdonalds, kfc, burger king, hardees, pizza hut, dominos,
			maestro pizza, papa johns, little caesars, shawarmer, al tazaj, romansiah, mama noura,
			hamburgini, burgerizzr, shake shack, five guys, popeyes, texas chicken, texas roadhouse,
			raising canes, wendys, chilis, applebees, nandos, cheesecake factory, panda express, jollibee,
			piatto, البيك، كودو، هرفي، ماكدونالدز، كنتاكي، برجر كنج، هارديز، بيتزا هت، دومينوز،
			مايسترو بيتزا، شاورمر، الرومانسية، ماما نورة، همبرغيني، برغرايزر`,
		wholeNames: 'subway, maestro, americana, الطازج، صب واي، مايسترو',
		trades: `restaurant, resturant, restaurnt, cafeteria, bistro, diner, grill, steakhouse, burger,
			pizza, pizzeria, shawarma, shawerma, broast, broasted, falafel, mandi, kabsa, bukhari, kebab,
			kabab, seafood, sushi, biryani,
			 fried chicken, buffet, boufiya, matam, mataam, matabekh,
			مطعم، مطاعم، مطابخ، بوفية،
			كافتيريا، شاورما، برجر، برغر، بيتزا، بروست، فلافل، مندي، بخاري، مشويات، فطائر، معصوب، وجبات`,
		weakTrades: 'rest',
	},
	meal: { within: 'dining', names: 'lunch, dinner, breakfast, غداء، عشاء، فطور' },
	delivery: {
		within: 'dining',
		names: 'delivery, food delivery, delivery apps, توصيل، طلبات، تطبيقات التوصيل، دليفري',
		merchants: `jahez, hungerstation, keeta, mrsool, toyou, the chefz, talabat, deliveroo, uber eats,
			careem food, noon food, snoonu, zomato, swiggy, doordash, هنقرستيشن، هنجرستيشن، مرسول،
			تويو، ذا شفز، كريم فود، نون فود`,
		wholeNames: 'جاهز، كيتا، طلبات',
	},
	sweets: {
		within: 'dining',
		names: 'sweets, desserts, snacks, حلويات، حلى، سناكات',
		merchants: 'baskin robbins, krispy kreme, cinnabon, saadeddin, باسكن روبنز، كرسبي كريم',
		trades: `sweets, pastry, ice cream, gelato, juice, fruit juice,
			 حلويات، آيس كريم، عصائر، عصيرات`,
	},
	coffee: {
		icon: 'cafe-outline',
		nextBest: ['dining', 'food'],
		names: 'coffee, cafe, coffee shop, قهوة، كافيه، كافيهات، كوفي، كوفيهات، مقهى، مقاهي',
		merchants: `starbucks, dunkin, tim hortons, barns, barn cafe, dr cafe, java time, half million,
			costa coffee, caribou, peets, camel step, ستاربكس، دانكن، تيم هورتنز، بارنز، دكتور كيف،
			جافا تايم، هاف مليون، خطوة جمل`,
		wholeNames: 'costa, arabica, dose, kyan, كوستا',
		trades: `cafe, caffe, coffee, espresso, roastery, roasters, karak, qahwa, maqha, مقهى، كافيه،
			كوفي، قهوة، محمصة، كرك، شاي`,
	},
} as const;
