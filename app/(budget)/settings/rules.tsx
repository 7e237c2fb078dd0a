export { RulesScreen as default } from '@/components/settings/rules-screen';
