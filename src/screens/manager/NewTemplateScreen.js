import { StyleSheet, View } from 'react-native';
import { v4 as generateId } from 'uuid';

import { FormTypeTile } from '../../components/taskList/FormTypeTile';
import { FORM_TYPE_OPTIONS } from '../../components/template/templateLabels';
import {
  AppText,
  DetailText,
  EqualColumns,
  ListRow,
  ListSection,
  MenuSheet,
  PressableSurface,
  ScreenLayout,
  ScrollBody,
  SectionHeading,
  StackHeader,
  SurfaceCard,
} from '../../components/ui';
import { EXAMPLES } from '../../config/examples';
import { useOpenSheet } from '../../hooks/contexts';
import { spacing } from '../../theme';
import { splitIntoBatches } from '../../utils/collections';
import { formatCount } from '../../utils/formatNumbers';

export function NewTemplateScreen({ navigation }) {
  const openSheet = useOpenSheet();

  function openEditor(params, nextScreenName) {
    const editorParams = { ...params, templateId: generateId() };
    navigation.replace('TemplateEditor', editorParams);
    if (nextScreenName) {
      navigation.navigate(nextScreenName, editorParams);
    }
  }

  function chooseType(nextScreenName) {
    const actions = FORM_TYPE_OPTIONS.map(({ value: type, ...option }) => ({
      ...option,
      onPress: () => openEditor({ type }, nextScreenName),
    }));
    openSheet(MenuSheet, { title: 'What kind of template?', actions });
  }

  function renderExample([exampleKey, { name, type, items }]) {
    return (
      <SurfaceCard key={exampleKey} isPadded={false} style={styles.card}>
        <PressableSurface onPress={() => openEditor({ exampleKey })} style={styles.example}>
          <FormTypeTile type={type} />
          <View>
            <AppText variant="bodyMedium">{name}</AppText>
            <DetailText>{formatCount(items.length, 'item')}</DetailText>
          </View>
        </PressableSurface>
      </SurfaceCard>
    );
  }

  return (
    <ScreenLayout header={<StackHeader title="New template" />}>
      <ScrollBody>
        <ListSection>
          <ListRow icon="file-plus-outline" title="Start from blank" onPress={() => chooseType()} />
          <ListRow
            icon="content-paste"
            title="Paste a list"
            onPress={() => chooseType('PasteList')}
          />
        </ListSection>
        <View style={styles.examples}>
          <SectionHeading title="Or change an example" />
          {splitIntoBatches(Object.entries(EXAMPLES), 2).map(row => (
            <EqualColumns key={row[0][0]}>{row.map(renderExample)}</EqualColumns>
          ))}
        </View>
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  examples: { gap: spacing.sm },
  card: { flexGrow: 1 },
  example: { flexGrow: 1, gap: spacing.sm, padding: 14 },
});
