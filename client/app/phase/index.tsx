export { PhaseScreen as default } from '@/components/phases/PhaseScreen';
