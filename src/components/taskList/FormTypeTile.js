import { FORM_TYPES } from '../../domain/formTypes';
import { IconTile } from '../ui';

export function FormTypeTile({ type, size }) {
  const { icon, color } = FORM_TYPES[type];
  return <IconTile icon={icon} color={color} size={size} />;
}
