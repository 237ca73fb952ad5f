export { MotorSheet as default } from '@/components/motors/MotorSheet';
