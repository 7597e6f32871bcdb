import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError } from './FieldError';
import { RowDivider } from './RowDivider';
import { SectionHeading } from './SectionHeading';
import { SurfaceCard } from './SurfaceCard';

/** A few rows in one card. For a list of unbounded length, use GroupedList. */
export function ListSection({ title, detail, error, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && <SectionHeading title={title} detail={detail} />}
      <SurfaceCard isPadded={false} hasError={Boolean(error)}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
