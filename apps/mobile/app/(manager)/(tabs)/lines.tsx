export { LinesScreen as default } from '@/components/lines/LinesScreen';
