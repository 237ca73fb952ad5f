export { FrameOptionsSheet as default } from '@/components/frames/FrameOptionsSheet';
