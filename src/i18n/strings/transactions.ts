import { bilingual } from '../bilingual';

export const transactions = bilingual({}, {});
