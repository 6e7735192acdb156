export { ExportScreen as default } from '@/components/account/ExportScreen';
