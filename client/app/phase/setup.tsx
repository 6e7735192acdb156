export { PhaseSetupScreen as default } from '@/components/phases/setup/PhaseSetupScreen';
