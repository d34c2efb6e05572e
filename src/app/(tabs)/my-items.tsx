export { MyItemsScreen as default } from '@/features/my-items/MyItemsScreen';
