export { NoSheet as default } from '@/components/routing/SheetHost';
