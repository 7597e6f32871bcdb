import { parsePastedList } from './pastedList';

const parseLines = (...args) =>
  parsePastedList(...args).entries.map(entry => `${entry.section}/${entry.text}`);

test.each([
  ['plain lines', 'Floor dry\nBins empty'],
  ['Windows line ends and empty lines', '\uFEFF\r\nFloor dry\r\n \r\n\r\nBins empty\r\n'],
  ['bullets', '• Floor dry\n- Bins empty'],
  ['bullets from Word', '\uF0B7\tFloor dry\no\tBins empty'],
  ['check boxes', '☐ Floor dry\n- [ ] Bins empty'],
  ['numbering', '1. Floor dry\n2)Bins empty'],
  ['outline numbering', '1.1 Floor dry\n1.2 Bins empty'],
  ['letters', '(a) Floor dry\n(b) Bins empty'],
  ['a numbered table', 'No.\tCheck point\n1\tFloor dry\n2\tBins empty'],
  ['a numbered CSV file', 'No,Question\n1,Floor dry\n2,Bins empty'],
  ['a wrapped line', '1. Floor\ndry\n2. Bins empty'],
  ['links and emphasis', '- [ ] [Floor](floor.md) *dry*\n- [ ] **Bins** `empty`'],
  [
    'front matter, a rule and a note',
    '---\ntitle: Round\n---\n> For nights\nFloor dry\n______\nBins empty',
  ],
  ['a column of row numbers', '1\tFloor dry\n2\tBins empty'],
  ['indentation and no-break spaces', '\tFloor\u00A0dry  \n    Bins  empty'],
  ['a header above one column', 'Question\nFloor dry\nBins empty'],
])('%s give the same items', (_, text) => {
  expect(parseLines(text)).toEqual(['/Floor dry', '/Bins empty']);
});

test.each([
  ['headings with a colon', 'Hall:\nFloor dry\nLights on\nYard:\nBins empty'],
  ['captions above check boxes', 'Hall\n☐ Floor dry\n☐ Lights on\n\nYard\n☐ Bins empty'],
  ['bold headings', '**Hall**\nFloor dry\nLights on\n**Yard**\nBins empty'],
  ['an outline', '1. Hall\n1.1 Floor dry\n1.2 Lights on\n2. Yard\n2.1 Bins empty'],
  ['a nested section', '## Yard\n- Hall:\n  - Floor dry\n  - Lights on\n- Bins empty'],
  ['a lead-in', '## Hall\nCheck these:\n- Floor dry\n- Lights on\n## Yard\n- Bins empty'],
  ['a header above headings', 'Tasks\nHall:\nFloor dry\nLights on\nYard:\nBins empty'],
  [
    'a title above a CSV file',
    'Daily round\nSection,Question\nHall,Floor dry\nHall,Lights on\nYard,Bins empty',
  ],
  [
    'a title above a Markdown table',
    '# Round\n| Section | Question |\n|-|-|\n| Hall | Floor dry |\n| | Lights on |\n| Yard | Bins empty |',
  ],
  [
    '“Question” beside a synonym',
    'Section\tItem\tQuestion\nHall\tFloor\tFloor dry\nHall\tLamp\tLights on\nYard\tBin\tBins empty',
  ],
  ['Markdown headings', '## Hall\n* Floor dry\n* Lights on\n## Yard\n* Bins empty'],
  ['bold headings and a rule', '**Hall:**\nFloor dry\nLights on\n---\n**Yard:**\nBins empty'],
  ['a CSV file with a header', 'Section,Question\nHall,"Floor dry"\n,Lights on\nYard,Bins empty'],
  ['semicolons below a header', 'Area;Check\nHall;Floor dry\nHall;Lights on\nYard;Bins empty'],
  [
    'a Markdown table in a code fence',
    '```md\n| Section | Question |\n|---|:---|\n| Hall | Floor dry |\n| | Lights on |\n| Yard | Bins empty |\n```',
  ],
  ['two columns', 'Hall\tFloor dry\nHall\tLights on\nYard\tBins empty'],
  ['merged section cells', 'Hall\tFloor dry\n\tLights on\nYard\tBins empty'],
  ['sections on rows of their own', 'Hall\t\n\tFloor dry\n\tLights on\nYard\t\n\tBins empty'],
  ['quoted cells with line breaks', 'Hall\t"Floor\ndry"\nHall\tLights on\nYard\tBins empty'],
  [
    'a title, a header and extra columns',
    'Daily\t\t\nQuestion\tOwner\tSection\nFloor dry\tAl\tHall\nLights on\t\t\nBins empty\tBo\tYard',
  ],
])('%s give the same sections', (_, text) => {
  expect(parseLines(text)).toEqual(['Hall/Floor dry', 'Hall/Lights on', 'Yard/Bins empty']);
});

test.each([
  '-18 °C or colder',
  '2.5 kg bags are sealed',
  '3 exits are clear',
  '2.5 Litre bottles stocked',
  'E. Coli swab taken',
  '10.00 Check the toilets\n14.00 Check the toilets',
  '2 exits are clear\n3 alarms work',
  'Check, clean and refill the soap\nSweep, then mop',
  '> 63 °C in the hot cupboard',
  'E. coli swab taken',
  '"Wet floor" sign is out',
  'Fridge temperature:',
  'Floors, walls; ceilings',
])('%j keeps its text', text => {
  expect(parseLines(text)).toEqual(text.split('\n').map(line => `/${line}`));
});

test('an unquoted comma in a CSV row drops no text', () => {
  expect(parseLines('Section,Question\nHall,Floor clean, dry')).toEqual(['Hall/Floor clean, dry']);
});

test.each([
  'Hall\tFloor dry\tAl',
  'Gate is shut\tFALSE',
  'Floor is dry\tYes / No\nBins are empty\tYes / No',
  '101\tBed made\n102\tBed made',
  'Hall,Floor dry,Al\nYard,Bins empty,Bo',
])('%j needs the user to choose its columns', text => {
  expect(parsePastedList(text).error).toBe('ambiguous_columns');
});

test('chosen columns are used', () => {
  const columns = { questionIndex: 1, sectionIndex: 0, hasHeader: false };

  expect(parsePastedList('101\tBed made', '', { columns }).entries).toEqual([
    { section: '101', text: 'Bed made' },
  ]);
});

test.each([
  ['section', ['/A', 'B/C']],
  ['join', ['/A B', '/C']],
  ['skip', ['/A', '/C']],
])('a line can be given the role %s', (role, expectedLines) => {
  const roles = { [parsePastedList('A\nB\nC').lines[1].key]: role };

  expect(parseLines('A\nB\nC', '', { roles })).toEqual(expectedLines);
});

test('a quiz question is one entry with its key', () => {
  expect(parsePastedList('Safe fridge temperature?\nA. 4\nB. 12\nANSWER: A').entries).toEqual([
    { section: '', text: 'Safe fridge temperature?', options: ['4', '12'], correctIndexes: [0] },
  ]);
});
