export { BudgetRoutes as default } from '@/components/shell/routes';

/** A link straight to an inner screen still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
