export { CommandScreen as default } from '@/components/commands/CommandScreen';
