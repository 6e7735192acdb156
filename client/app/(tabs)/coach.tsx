export { CoachScreen as default } from '@/components/coach/CoachScreen';
