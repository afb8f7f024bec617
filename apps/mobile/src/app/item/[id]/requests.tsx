export { ItemRequestsScreen as default } from '@/features/requests';
