import { BottomSheet } from '../ui';
import { DifferenceRow } from './DifferenceRow';
import { buildDifferenceRows } from './historyGroups';

/** Shows how a history entry differs from the current `entries`, which come from pairAnswers. */
export function SnapshotSheet({ title, snapshot, entries, onClose }) {
  return (
    <BottomSheet title={title} layout="rows" onClose={onClose}>
      {buildDifferenceRows([snapshot], entries).map(row => (
        <DifferenceRow key={row.id} row={row} />
      ))}
    </BottomSheet>
  );
}
