export { MoveSheet as default } from '@/components/adjust/move-sheet';
