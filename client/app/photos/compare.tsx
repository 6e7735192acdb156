export { CompareScreen as default } from '@/components/photos/CompareScreen';
