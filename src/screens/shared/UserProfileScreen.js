import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MailAddressRow } from '../../components/account/MailAddressRow';
import { SignOutButton } from '../../components/account/SignOutButton';
import { useReminderSetting } from '../../components/account/useReminderSetting';
import {
  AppText,
  DetailText,
  InfoBadge,
  ListRow,
  ListSection,
  PaddedRow,
  ScreenLayout,
  ScrollBody,
  StackHeader,
  SwitchRow,
  UserAvatar,
} from '../../components/ui';
import { ROLE_LABELS } from '../../config/labels';
import { hasManagerRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectOrganisation } from '../../store/account/accountSlice';
import { selectPendingCount } from '../../store/queue/queueSelectors';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/formatText';

export function UserProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const organisation = useSelector(selectOrganisation);
  const pendingCount = useSelector(selectPendingCount);
  const reminders = useReminderSetting();
  return (
    <ScreenLayout header={<StackHeader title="Profile" />} footer={<SignOutButton />}>
      <ScrollBody>
        <View style={styles.identity}>
          <UserAvatar name={user.displayName} size={72} isProminent />
          <AppText variant="headline" align="center">
            {user.displayName}
          </AppText>
          <DetailText align="center">
            {joinDetails(ROLE_LABELS[user.role], organisation?.name)}
          </DetailText>
        </View>
        <ListSection>
          <ListRow title="Login" value={user.login} />
          <ListRow title="Department" value={user.departmentName ?? 'None'} />
        </ListSection>
        {user.managerName && (
          <ListSection title="Your manager">
            <ListRow
              title={user.managerName}
              subtitle="Your contact for questions and remarks"
              leading={<UserAvatar name={user.managerName} />}
            />
          </ListSection>
        )}
        <ListSection title="Notifications">
          <PaddedRow>
            <SwitchRow
              label="Reminders"
              hint="Before a deadline, after 12 hours on shift, and about unsent work"
              value={Boolean(reminders.isEnabled)}
              onChange={reminders.setEnabled}
            />
          </PaddedRow>
          {hasManagerRole(user) && <MailAddressRow email={user.email} />}
        </ListSection>
        <ListSection title="Account">
          <ListRow
            icon="lock-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="cloud-sync-outline"
            title="Unsent changes"
            trailing={pendingCount > 0 && <InfoBadge label={pendingCount} color="warning" />}
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        </ListSection>
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
