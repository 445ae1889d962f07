export { ManagerLayout as default } from '@/components/shell/ManagerLayout';
