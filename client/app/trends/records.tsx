export { RecordsScreen as default } from '@/components/progress/RecordsScreen';
