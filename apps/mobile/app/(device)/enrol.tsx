export { EnrolScreen as default } from '@/components/enrolment/EnrolScreen';
