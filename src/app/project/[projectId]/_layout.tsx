export { EditorScreen as default } from '@/components/editor/EditorScreen';

export const unstable_settings = { anchor: 'index' };
