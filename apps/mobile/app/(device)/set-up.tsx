export { GuideScreen as default } from '@/components/enrolment/GuideScreen';
