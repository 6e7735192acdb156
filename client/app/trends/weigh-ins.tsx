export { WeighInsScreen as default } from '@/components/weighIns/WeighInsScreen';
