export { SimulatorPage as default } from '@/components/enrolment/SimulatorPage';
