export { ContributionSheet as default } from '@/components/goals/contribution-sheet';
