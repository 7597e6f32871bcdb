import {
  appendItems,
  deleteSection,
  duplicateItem,
  duplicateSection,
  moveItem,
  moveSection,
  splitSection,
} from './sectionEditing';

const SECTIONS = [
  { name: 'Hall', items: [{ id: 'a' }, { id: 'b' }] },
  { name: 'Yard', items: [{ id: 'c' }] },
];

const formatSections = sections =>
  sections.map(({ name, items }) => `${name}:${items.map(({ id }) => id).join('')}`).join(' ');

test.each([
  ['an item moves within its section', moveItem(SECTIONS, 'a', 1), 'Hall:ba Yard:c'],
  [
    'the last item moves down to the start of the next section',
    moveItem(SECTIONS, 'b', 1),
    'Hall:a Yard:bc',
  ],
  [
    'the first item moves up to the end of the previous section',
    moveItem(SECTIONS, 'c', -1),
    'Hall:abc Yard:',
  ],
  ['a duplicate follows its original', duplicateItem(SECTIONS, 'a', () => 'x'), 'Hall:axb Yard:c'],
  ['a section splits at an item', splitSection(SECTIONS, 'b', 'Bar'), 'Hall:a Bar:b Yard:c'],
  ['a section moves with its items', moveSection(SECTIONS, 'Yard', -1), 'Yard:c Hall:ab'],
  [
    'a duplicated section has new item ids',
    duplicateSection(SECTIONS, 'Yard', 'Bar', () => 'x'),
    'Hall:ab Yard:c Bar:x',
  ],
  [
    'an appended item creates its section',
    appendItems(SECTIONS, [{ id: 'x', section: 'Bar' }]),
    'Hall:ab Yard:c Bar:x',
  ],
  ['deleting the last section leaves an unnamed one', deleteSection([SECTIONS[0]], 'Hall'), ':'],
])('%s', (_, sections, expected) => {
  expect(formatSections(sections)).toBe(expected);
});
