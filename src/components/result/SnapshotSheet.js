import { BottomSheet } from '../ui';
import { DifferenceRow } from './DifferenceRow';
import { listDifferingEntries } from './historyGroups';

/** Shows how a history entry differs from the current `entries`, which come from pairAnswers. */
export function SnapshotSheet({ title, snapshot, entries, onClose }) {
  return (
    <BottomSheet title={title} layout="rows" onClose={onClose}>
      {listDifferingEntries(snapshot, entries).map(entry => (
        <DifferenceRow key={entry.item.id} entry={entry} snapshot={snapshot} />
      ))}
    </BottomSheet>
  );
}
