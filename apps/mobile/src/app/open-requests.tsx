export { OpenRequestsScreen as default } from '@/features/requests';
