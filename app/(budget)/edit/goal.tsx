export { GoalSheet as default } from '@/components/goals/goal-sheet';
