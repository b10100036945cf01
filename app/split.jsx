export { SplitTask as default } from '@/components/planner/split/SplitTask';
