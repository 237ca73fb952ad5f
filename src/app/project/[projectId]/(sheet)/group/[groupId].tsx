export { RouteGroup as default } from '@/components/ranges/RouteGroup';
