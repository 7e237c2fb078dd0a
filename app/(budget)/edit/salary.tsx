export { SalarySheet as default } from '@/components/plan/salary-sheet';
