export { DraftDetailsScreen as default } from '@/features/create/DraftDetailsScreen';
