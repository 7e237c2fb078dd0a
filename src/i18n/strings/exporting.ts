import { bilingual } from '../bilingual';

export const exporting = bilingual({}, {});
