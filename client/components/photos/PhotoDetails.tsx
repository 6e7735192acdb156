import { getPhotoLabel, type GalleryPhoto } from './gallery';
import { Photo } from './Photo';
import { PhotoStatusCard } from './PhotoStatusCard';

/** The whole photo, as large as the screen allows, above its status. */
export function PhotoDetails({ photo }: { photo: GalleryPhoto }) {
  return (
    <>
      <Photo
        storageKey={photo.id}
        label={getPhotoLabel(photo)}
        contentFit="contain"
        className="min-h-64 grow rounded-sheet"
      />
      <PhotoStatusCard photo={photo} />
    </>
  );
}
