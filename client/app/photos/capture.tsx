export { CaptureScreen as default } from '@/components/photos/CaptureScreen';
