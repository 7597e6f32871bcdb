import { AppText } from './AppText';

export function DetailText(textProps) {
  return <AppText variant="detail" color="textSecondary" {...textProps} />;
}
