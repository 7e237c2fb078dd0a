import { bilingual } from '../bilingual';

export const onboarding = bilingual({}, {});
