export { TransactionsScreen as default } from '@/components/transactions/transactions-screen';
