// The simulated phone is for browsers alone: see simulator.web.tsx.
export { NotFoundScreen as default } from '@/components/shell/NotFoundScreen';
