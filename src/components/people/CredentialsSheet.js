import { View } from 'react-native';

import { AppButton, AppText, BottomSheet, DetailText, SurfaceCard } from '../ui';

export function CredentialsSheet({ user, temporaryPassword, onDone, onClose }) {
  function closeSheet() {
    onClose();
    onDone?.();
  }

  return (
    <BottomSheet
      title={`Give these to ${user.displayName}`}
      footer={<AppButton label="Done" onPress={closeSheet} />}
      onClose={closeSheet}>
      <SurfaceCard>
        {Object.entries({ Login: user.login, 'Temporary password': temporaryPassword }).map(
          ([label, value]) => (
            <View key={label}>
              <DetailText>{label}</DetailText>
              <AppText variant="figure" selectable>
                {value}
              </AppText>
            </View>
          ),
        )}
      </SurfaceCard>
      <DetailText>The password is not shown again. They replace it when they sign in.</DetailText>
    </BottomSheet>
  );
}
