export { StartersSheet as default } from '@/components/plan/starters-sheet';
