import { useState } from 'react';

import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatRange } from '../../utils/formatAnswers';
import { ReadingChart } from '../charts/ReadingChart';
import { DetailText, InlineAlert, InlineGroup, PickerChip, SurfaceCard } from '../ui';

/** The chart of one of a log's numeric `items`, at first the one that failed most often. */
export function ReadingCard({ items, params }) {
  const [chosenIndex, setChosenIndex] = useState(null);
  const failedCounts = items.map(({ failedCount }) => failedCount);
  const index =
    chosenIndex in items ? chosenIndex : failedCounts.indexOf(Math.max(...failedCounts));
  const item = items[index];
  const query = useServerQuery(endpoints.listReadings, {
    ...params,
    itemId: item.id,
    unit: item.unit,
  });
  const range = formatRange(item);
  return (
    <SurfaceCard>
      <InlineGroup isSpread>
        <PickerChip
          title="Reading"
          options={items.map(({ name }, value) => ({ value, label: name }))}
          value={index}
          onChange={setChosenIndex}
        />
        {range && <DetailText>{`Allowed: ${range}`}</DetailText>}
      </InlineGroup>
      {query.error && !query.data ? (
        <InlineAlert
          message="Could not load the chart."
          action={{ label: 'Retry', onPress: query.refetch }}
        />
      ) : (
        <ReadingChart item={item} readings={query.data?.items ?? []} />
      )}
    </SurfaceCard>
  );
}
