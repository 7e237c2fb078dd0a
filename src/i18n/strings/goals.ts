import { bilingual } from '../bilingual';

export const goals = bilingual({}, {});
