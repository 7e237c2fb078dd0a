import { bilingual } from '../bilingual';

export const stores = bilingual({}, {});
