export { AllowScreen as default } from '@/components/enrolment/AllowScreen';
