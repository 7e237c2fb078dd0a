import { givesCode } from './codes';
import { isField, opensMessage } from './cuts';
import { isSum, REACH } from './parts';
import type { Reading } from './reading';
import { endsLine, is, isAny, namesAccount, OPERATIONS, type Token } from './token';

type Read = (tokens: Token[]) => Reading;
/** A paragraph or a line. It is `apart` if an empty line parts it from the rest. */
type Block = { tokens: Token[]; rest: Token[]; apart: boolean };
type End = 'first' | 'last';

const FEWEST_WORDS = 5;
const MOST_STRAYS = 10;
const isDated = (tokens: Token[]) => tokens.some(({ type }) => type === 'date');
const namesOperation = (tokens: Token[]) => tokens.some((token) => isAny(token, OPERATIONS));

/** Cutting one of these from its amount would book it as spending. */
const holdsVerdict = (tokens: Token[]) =>
	tokens.some((token, index) => isAny(token, ['declined', 'refund']) || givesCode(tokens, index));

/** A sentence that is neither a field nor the lead-in to one. */
const isNews = ({ tokens }: Block) =>
	tokens.filter(({ type }) => type === 'word').length >= FEWEST_WORDS &&
	!isField(tokens, 0) &&
	tokens.at(-2)?.key !== ':';

/** Its date is its own if the payment has another, or if nothing ties it to the payment. */
function hasOwnDate({ tokens, rest, apart }: Block): boolean {
	const tied = (token: Token, index: number) =>
		namesAccount(tokens, index) || isAny(token, ['transaction', 'purchase', 'payment']);
	const opens = apart || is(tokens[0], 'greeting');
	return isDated(tokens) && (isDated(rest) || (opens && !tokens.some(tied)));
}

/** `Beneficiary Khalid has been added`, or a sign-in, an activation or a changed limit. */
const isHousekeeping = ({ tokens, apart }: Block) =>
	apart &&
	(tokens.some((token) => is(token, 'housekeeping')) ||
		(is(tokens[0], 'payee') && tokens.some((token) => is(token, 'incoming'))));

function isStrayBefore(block: Block, read: Read): boolean {
	if (!isNews(block)) return false;
	if (read(block.tokens).detail === 'advert') return true;
	if (block.tokens.some(isSum)) return false;
	return isDated(block.tokens) ? hasOwnDate(block) : !namesOperation(block.tokens);
}

function isStrayAfter(block: Block): boolean {
	const { tokens, rest, apart } = block;
	if (!isNews(block) || tokens.some(isSum)) return false;
	const opens = is(tokens[0], 'greeting') || (apart && isDated(rest));
	const tied =
		namesOperation(tokens) || tokens.some((token) => isAny(token, ['card', 'account']));
	return (opens && !tied) || hasOwnDate(block);
}

/** The paragraph at one end of a message, then the line there. */
function endBlocks(tokens: Token[], end: End): Block[] {
	const inner = tokens.slice(0, -1);
	return [(token: Token) => token.type === 'gap', endsLine].flatMap((isBreak) => {
		const at = end === 'first' ? inner.findIndex(isBreak) : inner.findLastIndex(isBreak);
		const [head, tail] = [tokens.slice(0, at + 1), tokens.slice(at + 1)];
		const [block, rest] = end === 'first' ? [head, tail] : [tail, head];
		const apart = tokens[at]?.type === 'gap';
		return at < 0 || block.length > REACH ? [] : { tokens: block, rest, apart };
	});
}

/** The strays at one end of a message, outermost first. */
function peel(tokens: Token[], end: End, isOwnNews: (block: Block) => boolean): Token[][] {
	const isStray = (block: Block) =>
		!holdsVerdict(block.tokens) && (isHousekeeping(block) || isOwnNews(block));
	const strays: Token[][] = [];
	let stray = endBlocks(tokens, end).find(isStray);
	for (; stray && strays.length < MOST_STRAYS; stray = endBlocks(stray.rest, end).find(isStray))
		strays.push(stray.tokens);
	return strays;
}

const lengthOf = (parts: Token[][]) => parts.flat().length;
const gist = ({ kind, amount, merchant, date }: Reading) => [kind, amount, merchant, date].join();

/**
 * A sign-in alert, a holiday notice or an advert has no sum to be cut at, so it stays joined to a
 * neighbour. It is cut off where it would change what that neighbour says; else it may be a footer.
 */
export function splitStrays(message: Token[], read: Read): Token[][] {
	const before = peel(message, 'first', (block) => isStrayBefore(block, read));
	// What goes on with a field was that message's own opening.
	while (before.length > 0 && !opensMessage(message, lengthOf(before))) before.pop();
	const after = peel(message.slice(lengthOf(before)), 'last', isStrayAfter).reverse();
	if (before.length + after.length === 0) return [message];

	const core = message.slice(lengthOf(before), message.length - lengthOf(after));
	const alone = read(core);
	const matters = alone.amount !== null && gist(alone) !== gist(read(message));
	return matters ? [...before, core, ...after] : [message];
}
