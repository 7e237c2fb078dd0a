import { bilingual } from '../bilingual';

export const charts = bilingual({}, {});
