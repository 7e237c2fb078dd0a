import { bilingual } from '../bilingual';

export const adjust = bilingual({}, {});
