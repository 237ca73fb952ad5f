export { RecentlyDeletedSheet as default } from '@/components/projects/RecentlyDeletedSheet';
