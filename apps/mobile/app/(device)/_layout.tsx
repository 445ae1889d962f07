export { DeviceLayout as default } from '@/components/enrolment/DeviceLayout';
