import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { describeValidity } from '../../components/examination/CertificateRow';
import {
  AppText,
  DetailText,
  IconTile,
  MetricRow,
  ScreenLayout,
  ScrollBody,
  StackHeader,
  StatusLabel,
  SurfaceCard,
} from '../../components/ui';
import { CERTIFICATE_STATUSES } from '../../config/labels';
import { getCertificateStatus } from '../../domain/examinations';
import { useNow } from '../../hooks/useNow';
import { selectOrganisation } from '../../store/account/accountSlice';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/formatDates';
import { formatPercent } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

export function CertificateScreen({ route }) {
  const { task } = route.params;
  const styles = useStyles();
  const now = useNow();
  const status = CERTIFICATE_STATUSES[getCertificateStatus(task, now)];
  const organisation = useSelector(selectOrganisation);
  return (
    <ScreenLayout header={<StackHeader title="Certificate" />}>
      <ScrollBody contentStyle={styles.content}>
        <SurfaceCard style={styles.card}>
          <View style={styles.frame}>
            <View style={styles.statement}>
              <IconTile icon="seal" size={96} isRound />
              <AppText variant="label" color="primary" align="center" style={styles.caption}>
                Certificate of achievement
              </AppText>
              <DetailText>This certifies that</DetailText>
              <AppText variant="headline" align="center">
                {task.assigneeName}
              </AppText>
              <DetailText>has passed the test</DetailText>
              <AppText variant="figure" align="center">
                {task.templateName}
              </AppText>
              {task.validUntil && (
                <StatusLabel
                  color={status.color}
                  label={joinDetails(status.label, describeValidity(task, now))}
                />
              )}
            </View>
            <Divider bold />
            <MetricRow
              metrics={[
                { label: 'Score', value: formatPercent(task.scorePct) },
                { label: 'Date', value: formatCalendarDate(task.submittedAt) },
              ]}
            />
            <AppText variant="button" color="onPrimary" align="center" style={styles.issuer}>
              {organisation?.name}
            </AppText>
          </View>
        </SurfaceCard>
      </ScrollBody>
    </ScreenLayout>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { justifyContent: 'center' },
  card: { padding: 6 },
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  statement: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  caption: { marginVertical: spacing.sm, letterSpacing: 1, textTransform: 'uppercase' },
  issuer: { padding: spacing.lg, backgroundColor: colors.primary },
}));
