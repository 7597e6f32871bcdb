import { AppButton } from '../ui';

export function PhotoControl({ onAddPhoto }) {
  return (
    <AppButton label="Add a photo" variant="secondary" icon="camera-outline" onPress={onAddPhoto} />
  );
}
