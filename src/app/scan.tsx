export { ScanScreen as default } from '@/features/open/ScanScreen';
