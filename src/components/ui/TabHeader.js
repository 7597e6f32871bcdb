import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { PressableSurface } from './PressableSurface';
import { UserAvatar } from './UserAvatar';

export function TabHeader({ title, subtitle, action }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <DetailText numberOfLines={1}>{subtitle}</DetailText>
      </View>
      {action}
      <PressableSurface
        aria-label="Profile"
        onPress={() => navigation.navigate('UserProfile')}
        style={styles.avatar}>
        <UserAvatar name={user.displayName} />
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
  avatar: { padding: spacing.xs, borderRadius: radii.round },
});
