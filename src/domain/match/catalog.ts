export type TopicEntry = {
	icon: string;
	/** What people call such an expense, the most fitting first. */
	names: string;
	/** Brands, which count at the start of a merchant's name. */
	merchants?: string;
	/** Brands that are also ordinary words or family names, which count only as the whole name. */
	wholeNames?: string;
	/** Words that give away the trade wherever they stand in a merchant's name. */
	trades?: string;
};

const t = <const Icon extends string>(icon: Icon, names: string, merchants = '', trades = '') => ({
	icon,
	names,
	merchants,
	trades,
});

export const CATALOG = {
	groceries: t(
		'cart-outline',
		'groceries, supermarket, بقالة، مقاضي',
		'panda, othaim, بنده',
		'supermarket, تموينات'
	),
	food: t('nutrition-outline', 'food, أكل'),
	dining: t(
		'restaurant-outline',
		'restaurants, dining, مطاعم',
		'albaik, jahez',
		'restaurant, مطعم'
	),
	coffee: t('cafe-outline', 'coffee, قهوة', 'starbucks', 'cafe, coffee'),
	fuel: t('speedometer-outline', 'fuel, petrol, بنزين', 'aldrees, sasco', 'petrol, محطة'),
	transport: t('bus-outline', 'transport, مواصلات', 'uber, careem'),
	car: t('car-outline', 'car, سيارة', 'petromin'),
	rent: t('home-outline', 'rent, إيجار', 'ejar'),
} as const satisfies Record<string, TopicEntry>;

export type Topic = keyof typeof CATALOG;

export const NEXT_BEST: Partial<Record<Topic, readonly Topic[]>> = {
	groceries: ['food'],
	fuel: ['car', 'transport'],
};
export const NO_TOPIC = 'stc pay';
export const WEAK_TRADES = 'market';
