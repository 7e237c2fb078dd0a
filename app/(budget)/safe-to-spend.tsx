export { SafeToSpendScreen as default } from '@/components/plan/safe-to-spend-screen';
