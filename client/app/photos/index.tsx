export { GalleryScreen as default } from '@/components/photos/GalleryScreen';
