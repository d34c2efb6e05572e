export { DraftContentScreen as default } from '@/features/create/DraftContentScreen';
