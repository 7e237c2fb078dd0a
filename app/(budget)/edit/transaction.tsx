export { TransactionSheet as default } from '@/components/transactions/transaction-sheet';
