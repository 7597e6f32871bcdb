import { useNavigation } from '@react-navigation/native';

import { convertToPeriodParams } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerList, useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatPeriodLabel, formatRelativeDay } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { TrendChart } from '../charts/TrendChart';
import { AppText, IconTile, ListRow, ListSection, SurfaceCard } from '../ui';
import { EfficiencyCard } from './EfficiencyCard';
import { ReportList } from './ReportList';

const NO_CERTIFICATES_ROW = { id: 'none' };

/** One person's efficiency, trend and certificates. `type` limits efficiency to a form type. */
export function PersonalResults({ userId, type, period, banner, onPeriodChange }) {
  const now = useNow();
  const navigation = useNavigation();
  const params = { ...convertToPeriodParams(period, now), type };
  const query = useServerQuery(endpoints.readEfficiency, { ...params, userId });
  const certificates = useServerList(endpoints.listTasks, {
    assigneeId: userId,
    type: 'test',
    passed: true,
  });
  const hasNoCertificates = certificates.data?.items.length === 0;

  function renderCertificate(task) {
    if (task === NO_CERTIFICATES_ROW) {
      return (
        <ListRow
          title="No certificates yet"
          subtitle="Each passed test earns one."
          leading={<IconTile icon="certificate-outline" color="neutral" />}
        />
      );
    }
    return (
      <ListRow
        title={task.templateName}
        subtitle={joinDetails(
          `Passed ${formatRelativeDay(task.submittedAt, now)}`,
          formatPercent(task.scorePct),
        )}
        leading={<IconTile icon="certificate-outline" />}
        onPress={() => navigation.navigate('Certificate', { task })}
      />
    );
  }

  const showTasks = () =>
    navigation.navigate('CountedTasks', {
      filters: { ...params, assigneeId: userId },
      subtitle: formatPeriodLabel(period, now),
    });
  return (
    <ReportList
      query={query}
      period={period}
      banner={banner}
      renderSummary={efficiency => (
        <>
          <EfficiencyCard efficiency={efficiency} period={period} onShowTasks={showTasks} />
          <SurfaceCard>
            <AppText variant="bodyMedium" role="heading">
              {`The ${period.unit} so far`}
            </AppText>
            <TrendChart trend={efficiency.trend} unit={period.unit} />
          </SurfaceCard>
          {efficiency.summary.taskCount > 0 && (
            <ListSection>
              <ListRow
                icon="format-list-checks"
                title="Counted tasks"
                value={efficiency.summary.taskCount}
                onPress={showTasks}
              />
            </ListSection>
          )}
        </>
      )}
      groups={[
        {
          title: 'Certificates',
          items: hasNoCertificates ? [NO_CERTIFICATES_ROW] : certificates.items,
        },
      ]}
      renderRow={renderCertificate}
      onEndReached={certificates.loadNextPage}
      onPeriodChange={onPeriodChange}
    />
  );
}
