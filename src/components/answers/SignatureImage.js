import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createStylesHook, radii, useColors } from '../../theme';
import { formatTimestamp } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { DetailText } from '../ui';

// A signature's path is in these coordinates, whatever the size of the screen.
export const SIGNATURE_SIZE = { width: 600, height: 220 };

/** A signature, above who was signed in and when. `children` lie over the drawing. */
export function SignatureImage({ answer, path = answer.value, children }) {
  const styles = useStyles();
  const colors = useColors();
  const user = useCurrentUser();
  const signedAt = answer.value && answer.changedAt.value;
  return (
    <>
      <View style={styles.frame}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}>
          {Boolean(path) && (
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
        {children}
      </View>
      {signedAt && (
        <DetailText>
          {joinDetails(answer.givenBy?.name ?? user.displayName, formatTimestamp(signedAt))}
        </DetailText>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
