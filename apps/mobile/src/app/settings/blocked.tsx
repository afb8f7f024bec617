export { BlockedParentsScreen as default } from '@/features/blocks';
