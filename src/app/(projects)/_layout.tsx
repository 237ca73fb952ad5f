export { ProjectListScreen as default } from '@/components/projects/ProjectListScreen';

export const unstable_settings = { anchor: 'index' };
