export type { Direction } from '@/lib/editor/history';
