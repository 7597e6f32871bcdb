import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { NULL_VALUE_TEXT } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { AppText, DetailText, ListSection, PaddedRow, PickerRow, SwitchRow } from '../ui';

const PREVIEW_ROW_COUNT = 3;

/** Shows a pasted table's first rows, and asks which columns to use. `columns` is null until chosen. */
export function ColumnChooser({ table: { rows }, columns, onChange }) {
  const previewRows = rows.slice(0, PREVIEW_ROW_COUNT);
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const options = Array.from({ length: columnCount }, (_, index) => ({
    value: index,
    label: `Column ${index + 1}`,
    subtitle: joinDetails(...previewRows.map(cells => cells[index]?.trim())),
  }));
  const changeColumns = fields =>
    onChange({ sectionIndex: null, hasHeader: false, ...columns, ...fields });

  return (
    <ListSection title={columns ? 'Columns' : 'Which column holds the questions?'}>
      {!columns && (
        <ScrollView horizontal contentContainerStyle={styles.table}>
          {options.map(({ value, label }) => (
            <View key={value} style={styles.column}>
              <DetailText variant="label">{label}</DetailText>
              {previewRows.map((cells, index) => (
                <AppText key={index} numberOfLines={1}>
                  {cells[value]?.trim() || NULL_VALUE_TEXT}
                </AppText>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <PickerRow
        title="Questions"
        options={options}
        value={columns?.questionIndex}
        onChange={questionIndex => changeColumns({ questionIndex })}
      />
      {columns && (
        <PickerRow
          title="Sections"
          options={[{ value: null, label: 'None' }, ...options]}
          value={columns.sectionIndex}
          onChange={sectionIndex => changeColumns({ sectionIndex })}
        />
      )}
      {columns && (
        <PaddedRow>
          <SwitchRow
            label="The first row is a header"
            value={columns.hasHeader}
            onChange={hasHeader => changeColumns({ hasHeader })}
          />
        </PaddedRow>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.lg, padding: spacing.lg },
  column: { gap: spacing.xs, maxWidth: 180 },
});
