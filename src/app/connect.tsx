export { ConnectScreen as default } from '@/components/connection/ConnectScreen';
