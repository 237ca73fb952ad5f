export { NoSheet as default } from '@/components/shell/SheetHost';
