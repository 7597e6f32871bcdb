import { useSelector } from 'react-redux';

import { CorrectionHistory } from '../../components/shifts/CorrectionHistory';
import { DisputeAlert } from '../../components/shifts/DisputeAlert';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import {
  AppButton,
  DetailText,
  ListSection,
  ScreenLayout,
  ScrollBody,
  StackHeader,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { selectOnlyAdminId } from '../../store/directory/directorySelectors';
import { selectShifts } from '../../store/shifts/shiftSelectors';

/** A shift and its history, for someone who cannot correct it. */
export function ShiftScreen({ navigation, route }) {
  const now = useNow();
  const user = useCurrentUser();
  const ownShift = useSelector(selectShifts).find(({ id }) => id === route.params.shift.id);
  const shift = ownShift ?? route.params.shift;
  const canCorrect = useSelector(selectOnlyAdminId) === user.id;
  return (
    <ScreenLayout
      header={<StackHeader title="Shift" subtitle={shift.userName} />}
      footer={
        canCorrect &&
        !shift.isPending && (
          <AppButton
            label="Correct"
            onPress={() => navigation.navigate('ShiftEditor', { shift })}
          />
        )
      }>
      <ScrollBody>
        <ListSection>
          <ShiftRow shift={{ ...shift, corrections: [] }} now={now} />
        </ListSection>
        <DisputeAlert shift={shift} now={now} />
        <CorrectionHistory shift={shift} now={now} />
        {ownShift && !canCorrect && (
          <DetailText>If these times are wrong, ask your manager to correct them.</DetailText>
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}
