import { useSelector } from 'react-redux';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  AppButton,
  InfoBadge,
  ListRow,
  ListSection,
  ScreenLayout,
  ScrollBody,
  TabHeader,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerList } from '../../hooks/useServerQuery';
import { selectOrganisation } from '../../store/accountSlice';
import { selectPublishedTemplates } from '../../store/directorySelectors';

export function ManageScreen({ navigation }) {
  const user = useCurrentUser();
  const organisation = useSelector(selectOrganisation);
  const templateCount = useSelector(selectPublishedTemplates).length;
  const reviewCount = useServerList('listReviewQueue').data?.totalCount;
  const scopeName = (user.role !== 'admin' && user.departmentName) || organisation?.name;
  const linkTo = screenName => () => navigation.navigate(screenName);

  return (
    <ScreenLayout isTab header={<TabHeader title="Manage" subtitle={scopeName} />}>
      <ScrollBody>
        <SyncBanner />
        <AppButton label="Assign a task" icon="plus" onPress={linkTo('Assign')} />
        <ListSection title="Waiting for you">
          <ListRow
            icon="inbox-outline"
            title="Review queue"
            trailing={reviewCount > 0 && <InfoBadge label={reviewCount} color="primary" />}
            onPress={linkTo('ReviewQueue')}
          />
        </ListSection>
        <ListSection title="Work">
          <ListRow icon="format-list-checks" title="Team tasks" onPress={linkTo('TeamTasks')} />
          <ListRow
            icon="file-document-edit-outline"
            title="Templates"
            value={templateCount || undefined}
            onPress={linkTo('Templates')}
          />
          <ListRow icon="calendar-sync-outline" title="Schedules" onPress={linkTo('Schedules')} />
        </ListSection>
        <ListSection title="Team">
          <ListRow icon="account-multiple-outline" title="People" onPress={linkTo('People')} />
          <ListRow
            icon="office-building-outline"
            title="Departments"
            onPress={linkTo('Departments')}
          />
        </ListSection>
      </ScrollBody>
    </ScreenLayout>
  );
}
