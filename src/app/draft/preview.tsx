export { DraftPreviewScreen as default } from '@/features/create/DraftPreviewScreen';
