export { CardioScreen as default } from '@/components/cardio/CardioScreen';
