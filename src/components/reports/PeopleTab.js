import { useNavigation } from '@react-navigation/native';

import { CERTIFICATE_STATUSES } from '../../config/labels';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatRelativeDay } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { StackedBar } from '../charts/StackedBar';
import { describeValidity } from '../examination/CertificateRow';
import { DepartmentChip } from '../people/DepartmentChip';
import { ServerList } from '../sync/ServerList';
import {
  AppButton,
  AppText,
  DetailText,
  EmptyView,
  InlineGroup,
  ListRow,
  StatusLabel,
  SurfaceCard,
  UserAvatar,
} from '../ui';

function describePerson({ pendingAttempt, certificate }, now) {
  const attemptText =
    pendingAttempt &&
    (pendingAttempt.submittedAt
      ? 'Waiting to be graded'
      : `Test due ${formatRelativeDay(pendingAttempt.dueAt, now)}`);
  return joinDetails(certificate && describeValidity(certificate, now), attemptText);
}

function PersonRow({ person }) {
  const now = useNow();
  const navigation = useNavigation();
  const { displayName, status, certificate } = person;
  return (
    <ListRow
      title={displayName}
      subtitle={describePerson(person, now)}
      leading={<UserAvatar name={displayName} />}
      trailing={<StatusLabel {...CERTIFICATE_STATUSES[status]} />}
      hasChevron={false}
      onPress={
        certificate ? () => navigation.navigate('Certificate', { task: certificate }) : undefined
      }
    />
  );
}

/** Who holds a test's certificate. */
export function PeopleTab({ template, departmentId, onDepartmentChange }) {
  const navigation = useNavigation();
  const query = useServerQuery(endpoints.listCertifications, {
    templateId: template.id,
    departmentId,
  });
  const people = query.data?.items ?? [];
  const filterByStatus = status => people.filter(person => person.status === status);
  const getCount = status => filterByStatus(status).length;
  const countTexts = Object.entries(CERTIFICATE_STATUSES).map(
    ([status, { label }]) => getCount(status) > 0 && `${getCount(status)} ${label.toLowerCase()}`,
  );
  const assignees = people
    .filter(person => person.needsAssignment)
    .map(({ id, displayName }) => ({ id, displayName }));

  const summary = (
    <SurfaceCard>
      <InlineGroup isSpread>
        <AppText variant="title">{`${getCount('valid') + getCount('expiring')} of ${people.length} certified`}</AppText>
        <DepartmentChip value={departmentId} onChange={onDepartmentChange} />
      </InlineGroup>
      <StackedBar
        countsByColor={{
          success: getCount('valid'),
          amber: getCount('expiring'),
          error: getCount('expired'),
          border: getCount('none'),
        }}
      />
      <DetailText>{joinDetails(...countTexts.reverse())}</DetailText>
      {assignees.length > 0 && template.status === 'published' && (
        <AppButton
          label={`Assign to the ${formatCount(assignees.length, 'who needs', 'who need')} it`}
          onPress={() =>
            navigation.navigate('Assign', { templateId: template.id, people: assignees })
          }
        />
      )}
    </SurfaceCard>
  );

  return (
    <ServerList
      list={query}
      groups={[{ items: Object.keys(CERTIFICATE_STATUSES).flatMap(filterByStatus) }]}
      header={query.data && summary}
      renderRow={person => <PersonRow person={person} />}
      emptyView={
        <EmptyView
          icon="account-multiple-outline"
          title="Nobody here"
          message="None of your people is in this department."
        />
      }
    />
  );
}
