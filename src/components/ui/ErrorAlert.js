import { getErrorMessage } from '../../config/errorMessages';
import { InlineAlert } from './InlineAlert';

export function ErrorAlert({ error }) {
  return error ? <InlineAlert message={getErrorMessage(error)} /> : null;
}
