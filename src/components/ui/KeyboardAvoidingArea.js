import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pads by the keyboard's height, on Android too, where an edge-to-edge window no longer resizes. */
export function KeyboardAvoidingArea(viewProps) {
  // The keyboard covers the bottom inset, which the content has already padded for.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...viewProps} />
  );
}
