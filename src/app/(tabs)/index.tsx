export { OpenScreen as default } from '@/features/open/OpenScreen';
