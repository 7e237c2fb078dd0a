import { FINANCE } from './finance';
import { FOOD } from './food';
import { HOME } from './home';
import { PEOPLE } from './people';
import { SHOPS } from './shops';
import { TRAVEL } from './travel';

const ENTRIES = { ...FOOD, ...TRAVEL, ...HOME, ...PEOPLE, ...SHOPS, ...FINANCE };
type Entries = typeof ENTRIES;

/** A topic, or a niche within one: a pharmacy is health, yet never belongs under "Dentist". */
export type Kind = keyof Entries;
export type Topic = { [K in Kind]: Entries[K] extends { icon: string } ? K : never }[Kind];
export type TopicIcon = Entries[Topic]['icon'];

/** Comma-separated lists, in any case and spelling. */
export type Lists = {
	/** What people call such an expense, the most fitting first. */
	names?: string;
	/** Brands, which count at the start of a merchant's name. */
	merchants?: string;
	/** Brands that are also ordinary words or people's names, which count only as the whole name. */
	wholeNames?: string;
	/** Words that give away the trade wherever they stand in a merchant's name. */
	trades?: string;
	/** Trade words that count only when the name has no other clue. */
	weakTrades?: string;
};

type Entry = Lists & {
	within?: Topic;
	/** Where the spending goes when no expense is named after the entry or its topic. */
	nextBest?: readonly Kind[];
};

export const CATALOG: Readonly<Record<Kind, Entry>> = ENTRIES;

/** Phrases that hold a brand or a trade word and say nothing of what was bought. */
export const LOOKALIKES = `stc pay, stc bank, mobily pay, careem pay, noon pay, amazon pay, apple pay,
	amazon payment, amazon web services, samsung pay, vodafone cash, zain cash, othaim mall,
	danube properties, rest house, coffee table, old school,
	driving school, إس تي سي باي، العثيم مول، محطة تحلية، أسواق المال`;

/** Brands that people name an expense after in Arabic, while the bank writes them in Latin. */
export const SPELLINGS = `netflix = نتفلكس = نتفليكس, spotify = سبوتيفاي, shahid = شاهد,
	youtube = يوتيوب, anghami = أنغامي, uber = أوبر, careem = كريم, jahez = جاهز, keeta = كيتا,
	hungerstation = هنقرستيشن = هنجرستيشن, mrsool = مرسول, amazon = أمازون, noon = نون, shein = شي إن,
	panda = بنده, othaim = العثيم, nahdi = النهدي, jarir = جرير, ikea = ايكيا, starbucks = ستاربكس,
	stc = إس تي سي, mobily = موبايلي, zain = زين, tabby = تابي, tamara = تمارا, emkan = إمكان,
	playstation = بلايستيشن, fitness time = وقت اللياقة`;

export const topicOf = (kind: Kind): Topic => CATALOG[kind].within ?? (kind as Topic);

export const iconOf = (kind: Kind): TopicIcon => ENTRIES[topicOf(kind)].icon;

/** The kinds of expense that can take a merchant of this kind, the closest first. */
export function homesOf(kind: Kind): Kind[] {
	const topic = topicOf(kind);
	const after = (of: Kind) => CATALOG[of].nextBest ?? [];
	return [...new Set([kind, topic, ...after(kind), ...after(topic)])];
}
