export { ManagerLayout as default } from '@/components/shell/ManagerLayout';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
