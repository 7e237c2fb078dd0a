export { ExpenseScreen as default } from '@/components/expense/expense-screen';
