export { NewCodeScreen as default } from '@/components/lines/NewCodeScreen';
