export { NewProjectSheet as default } from '@/components/projects/NewProjectSheet';
