import { buildItem, buildTemplateVersion } from '../../dev/testing/records';
import { createDraft, getDraftContent } from './templateDrafts';
import { rebaseDraft } from './templateMerge';

const [A, B, C, D, E] = [...'ABCDE'].map(text => buildItem({ text }));
const BASE = buildTemplateVersion({ items: [A, B, C] });

function mergeEdits(localFields, remoteFields) {
  const draft = { ...createDraft({ ...BASE, ...localFields }), base: BASE };
  return rebaseDraft(draft, { ...BASE, ...remoteFields }, () => 'new-id');
}

test.each([
  ['additions from both sides are kept', [A, D, B, C], [A, B, C, E], 'A D B C E'],
  ['deletions from both sides apply', [B, C], [A, B], 'B'],
  ['an edit outweighs a deletion', [{ ...A, text: 'A2' }, B, C], [B, C], 'A2 B C'],
  [
    'conflicting edits keep both variants',
    [{ ...A, text: 'Local' }],
    [{ ...A, text: 'Remote' }],
    'Remote Local',
  ],
  ['a local reordering keeps a remote edit', [C, A, B], [A, { ...B, text: 'B2' }, C], 'C A B2'],
  ['a remote reordering keeps a local addition', [A, D, B, C], [C, A, B], 'C A D B'],
])('%s', (_, localItems, remoteItems, expectedTexts) => {
  const { items } = getDraftContent(mergeEdits({ items: localItems }, { items: remoteItems }));

  expect(items.map(item => item.text).join(' ')).toBe(expectedTexts);
});

test('edits to different fields of one item combine', () => {
  const draft = mergeEdits({ items: [{ ...A, points: 9 }] }, { items: [{ ...A, critical: true }] });

  expect(getDraftContent(draft).items).toMatchObject([{ points: 9, critical: true }]);
});

test('a setting that both sides changed keeps the local value and is reported', () => {
  const draft = mergeEdits({ name: 'Local' }, { name: 'Remote' });

  expect(draft).toMatchObject({
    settings: { name: 'Local' },
    conflicts: { settingNames: ['name'] },
  });
});
