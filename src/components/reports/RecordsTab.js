import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getItemKind } from '../../domain/itemKinds';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { splitIntoBatches } from '../../utils/collections';
import { EmptyView } from '../ui';
import { ReadingCard } from './ReadingCard';
import { ColumnHeaderRow, ColumnTotalRow, RecordRow } from './RecordTable';
import { ReportList } from './ReportList';
import { formatCompletion, formatItemName, formatProblems } from './reportText';

const HEADER_ROW = { id: 'header' };
const TOTAL_ROW = { id: 'total' };
// The screen's margins, the row's padding and its first column.
const RESERVED_WIDTH = 170;
const MAX_COLUMN_COUNT = 4;

/** A log or financial report has a column for each numeric item; as many are shown as fit. */
function useColumns(report, formType) {
  const { width, fontScale } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const items = (report?.items ?? [])
    .filter(item => formType.recordColumnWidth && getItemKind(item).isNumeric)
    .sort((first, second) => second.isCurrent - first.isCurrent || first.order - second.order);
  const columnWidth = formType.recordColumnWidth * fontScale;
  const fittingCount = Math.floor((width - RESERVED_WIDTH) / columnWidth);
  const allColumns = items.map(item => ({
    ...item,
    name: formatItemName(item, items),
    width: columnWidth,
  }));
  const pages = splitIntoBatches(allColumns, Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount)));
  return {
    allColumns,
    columns: pages[pageIndex % pages.length],
    showNextColumns: pages.length > 1 ? () => setPageIndex(pageIndex + 1) : undefined,
  };
}

export function RecordsTab({ query, params, formType, filters, onPeriodChange }) {
  const now = useNow();
  const { period, problemsOnly, failedItem } = filters;
  const list = useServerList(endpoints.listRecords, {
    ...params,
    problemsOnly,
    failedItemId: failedItem?.id,
  });
  const report = list.data && query.data;
  const { allColumns, columns, showNextColumns } = useColumns(report, formType);
  // The totals are those of the whole period, which a filtered list would not add up to.
  const showsTotals =
    !problemsOnly && !failedItem && columns?.some(({ statistics }) => statistics?.total);
  const leadingRows = [columns && HEADER_ROW, showsTotals && TOTAL_ROW].filter(Boolean);
  const refetch = () => Promise.all([list.refetch(), query.refetch()]);

  function renderRow(row) {
    if (row === HEADER_ROW) {
      return <ColumnHeaderRow columns={columns} onShowNext={showNextColumns} />;
    }
    return row === TOTAL_ROW ? (
      <ColumnTotalRow columns={columns} />
    ) : (
      <RecordRow record={row} columns={columns} now={now} />
    );
  }

  return (
    <ReportList
      query={{ ...list, data: report, error: list.error ?? query.error, refetch }}
      period={period}
      renderSummary={() =>
        formType.showsReadingChart &&
        allColumns.length > 0 &&
        report.responseCount > 0 && <ReadingCard items={allColumns} params={params} />
      }
      groups={
        report && list.items.length > 0
          ? [
              {
                title: formatCompletion(report, formType),
                detail: formatProblems(report, formType),
                items: [...leadingRows, ...list.items],
              },
            ]
          : []
      }
      renderRow={renderRow}
      emptyView={
        report && (
          <EmptyView
            icon="table-large"
            title={problemsOnly ? 'No problems' : 'No records'}
            message="Try another period, or other filters."
          />
        )
      }
      onEndReached={list.loadNextPage}
      onPeriodChange={onPeriodChange}
    />
  );
}
