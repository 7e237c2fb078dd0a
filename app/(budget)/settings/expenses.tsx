export { ExpensesScreen as default } from '@/components/settings/expenses-screen';
