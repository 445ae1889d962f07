export { ManagerTabs as default } from '@/components/shell/ManagerLayout';
