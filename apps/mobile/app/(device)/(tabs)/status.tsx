export { StatusScreen as default } from '@/components/status/StatusScreen';
