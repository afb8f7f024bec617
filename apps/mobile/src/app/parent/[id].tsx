export { ParentScreen as default } from '@/features/parents';
