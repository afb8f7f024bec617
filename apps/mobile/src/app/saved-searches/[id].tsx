export { AlertResultsScreen as default } from '@/features/alerts';
