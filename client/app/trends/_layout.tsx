export { ThemedStack as default } from '@/components/navigation/ThemedStack';
