import { v4 as generateId } from 'uuid';

import { buildItem, buildTemplateVersion } from '../../dev/testing/records';
import { countForwardReferences, listSourceIds } from './references';
import { deleteItem, duplicateSection, moveItem, replaceItem } from './sectionEditing';
import { flattenSections } from './sections';
import { createDraft } from './templateDrafts';
import { rebaseDraft } from './templateMerge';

const source = buildItem({ id: 's', kind: 'choice', options: ['Red', 'Blue'] });
const followUp = buildItem({ id: 'f', visibleIf: { itemId: 's', values: ['1'], failed: false } });
const number = buildItem({ id: 'n', kind: 'number' });
const sum = buildItem({ id: 'c', kind: 'calculation', terms: [{ itemId: 'n', sign: 1 }] });
const SECTIONS = [{ name: 'Hall', items: [source, followUp, number, sum] }];

const formatIds = sections =>
  flattenSections(sections)
    .map(({ id }) => id)
    .join('');
const getCondition = sections => flattenSections(sections).find(({ id }) => id === 'f').visibleIf;

test.each([
  ['s', 1, 'nsfc'],
  ['n', -1, 'nsfc'],
])('moving %s by %i keeps a follow-up with its source', (itemId, offset, expectedIds) => {
  expect(formatIds(moveItem(SECTIONS, itemId, offset))).toBe(expectedIds);
});

test('a follow-up above its source is a forward reference', () => {
  expect(countForwardReferences(flattenSections(moveItem(SECTIONS, 'f', -1)))).toBe(1);
});

test.each([
  ['an earlier option is removed', { options: ['Blue', 'Green'] }, [undefined, 'Blue'], ['0']],
  ['its option is renamed', { options: ['Red', 'Navy'] }, ['Red', 'Navy'], ['1']],
  ['its option is removed', { options: ['Red', 'Green'] }, ['Red', undefined], []],
  ['the source becomes a rating', { kind: 'score5', options: [] }, ['Red', 'Blue'], []],
])('a condition stays right when %s', (_, fields, renamedOptions, expectedValues) => {
  expect(
    getCondition(replaceItem(SECTIONS, { ...source, ...fields }, renamedOptions)).values,
  ).toEqual(expectedValues);
});

test('deleting a source makes its follow-up unconditional', () => {
  expect(getCondition(deleteItem(SECTIONS, 's'))).toBeNull();
});

test('deleting a number removes its term', () => {
  expect(flattenSections(deleteItem(SECTIONS, 'n')).at(-1).terms).toEqual([]);
});

test('a duplicated section refers to its own copies', () => {
  const [, { items }] = duplicateSection(SECTIONS, 'Hall', 'Yard', generateId);

  expect(items.flatMap(listSourceIds)).toEqual([items[0].id, items[2].id]);
});

test('a local follow-up survives a remote change to its source’s options', () => {
  const base = buildTemplateVersion({ items: [source] });
  const draft = { ...createDraft({ ...base, items: [source, followUp] }), base };

  const { sections } = rebaseDraft(
    draft,
    { ...base, items: [{ ...source, options: ['Blue', 'Green'] }] },
    generateId,
  );

  expect(getCondition(sections).values).toEqual(['0']);
});
