export { PasteSheet as default } from '@/components/paste/paste-sheet';
