export { LicencesScreen as default } from '@/components/licences/LicencesScreen';
