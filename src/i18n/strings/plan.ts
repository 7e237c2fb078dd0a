import { bilingual } from '../bilingual';

export const plan = bilingual({}, {});
