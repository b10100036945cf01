export { ElectivesTab as default } from '@/components/electives/ElectivesTab';
