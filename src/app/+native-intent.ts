export { redirectSystemPath } from '@/features/open/redirectSystemPath';
