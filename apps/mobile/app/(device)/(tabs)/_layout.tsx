export { PhoneTabs as default } from '@/components/status/PhoneTabs';
