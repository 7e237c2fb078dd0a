export { ExpenseSheet as default } from '@/components/expense/expense-sheet';
