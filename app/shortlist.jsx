export { ShortlistScreen as default } from '@/components/electives/ShortlistScreen';
