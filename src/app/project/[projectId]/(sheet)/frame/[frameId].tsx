export { FrameSheet as default } from '@/components/frames/FrameSheet';
