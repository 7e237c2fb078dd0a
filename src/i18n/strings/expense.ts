import { bilingual } from '../bilingual';

export const expense = bilingual({}, {});
