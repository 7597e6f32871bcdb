import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { IconAction } from './IconAction';

export function StackHeader({ title, subtitle, subtitleColor = 'textSecondary', action }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconAction
          icon="arrow-left"
          label="Back"
          color="text"
          size={24}
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        <AppText
          variant="title"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <DetailText
            color={subtitleColor}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {subtitle}
          </DetailText>
        )}
      </View>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  side: { flexDirection: 'row', minWidth: 56 },
  end: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
});
