export { NotFoundScreen as default } from '@/components/routing/NotFoundScreen';
