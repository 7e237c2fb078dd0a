import { bilingual } from '../bilingual';

export const paste = bilingual({}, {});
