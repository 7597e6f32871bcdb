import { PhotoGrid } from '../photos/PhotoGrid';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { AppButton, LabelledControl } from '../ui';

export function PhotosField({ value: photoIds, onChange }) {
  const openPhotoPicker = usePhotoPicker();

  function addPhoto() {
    openPhotoPicker({
      photoCount: photoIds.length,
      deniedHint: 'You can still send this without one.',
      onPick: newIds => onChange([...photoIds, ...newIds]),
    });
  }

  return (
    <LabelledControl label="Photos">
      <PhotoGrid
        photoIds={photoIds}
        onRemove={photoId => onChange(photoIds.filter(id => id !== photoId))}
      />
      <AppButton label="Add a photo" variant="secondary" icon="camera-outline" onPress={addPhoto} />
    </LabelledControl>
  );
}
