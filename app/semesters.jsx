export { SemesterList as default } from '@/components/semesters/SemesterList';
