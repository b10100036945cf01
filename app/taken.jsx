export { TakenScreen as default } from '@/components/electives/TakenScreen';
