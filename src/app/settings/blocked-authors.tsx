export { BlockedAuthorsScreen as default } from '@/features/profile/BlockedAuthorsScreen';
