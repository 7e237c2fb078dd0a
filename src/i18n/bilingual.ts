type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The same keys, with all six Arabic forms wherever English has a plural. */
type Arabic<English> = {
	[
		Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : Key
	]: English[Key] extends string ? string : Arabic<English[Key]>;
};

/** One feature's strings. A key missing from either language fails the type check. */
export function bilingual<const English>(en: English, ar: NoInfer<Arabic<English>>) {
	return { en, ar };
}
