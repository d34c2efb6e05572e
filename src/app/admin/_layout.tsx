export { AdminGuard as default } from '@/features/admin/AdminGuard';
