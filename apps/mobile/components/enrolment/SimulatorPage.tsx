// The simulated phone is for browsers alone, and this twin keeps it out of the Android bundle.
export { NotFoundScreen as SimulatorPage } from '@/components/shell/NotFoundScreen';
