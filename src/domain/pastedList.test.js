import { parsePastedList } from './pastedList';

const parseLines = text =>
  parsePastedList(text).entries.map(entry => `${entry.section}/${entry.text}`);

test.each([
  ['plain lines', 'Floor dry\nBins empty'],
  ['Windows line ends and empty lines', '\uFEFF\r\nFloor dry\r\n \r\n\r\nBins empty\r\n'],
  ['bullets', '• Floor dry\n- Bins empty'],
  ['bullets from Word', '\uF0B7\tFloor dry\no\tBins empty'],
  ['check boxes', '☐ Floor dry\n- [ ] Bins empty'],
  ['numbering', '1. Floor dry\n2)Bins empty'],
  ['outline numbering', '1.1 Floor dry\n(b) Bins empty'],
  ['a column of row numbers', '1\tFloor dry\n2\tBins empty'],
  ['indentation and no-break spaces', '\tFloor\u00A0dry  \n    Bins  empty'],
  ['a header above one column', 'Question\nFloor dry\nBins empty'],
])('%s give the same items', (_, text) => {
  expect(parseLines(text)).toEqual(['/Floor dry', '/Bins empty']);
});

test.each([
  ['headings with a colon', 'Hall:\nFloor dry\nLights on\nYard:\nBins empty'],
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
  'E. coli swab taken',
  '"Wet floor" sign is out',
  'Fridge temperature:',
  'Floors, walls; ceilings',
])('%j keeps its text', text => {
  expect(parseLines(text)).toEqual([`/${text}`]);
});

test('an unquoted comma in a CSV row drops no text', () => {
  expect(parseLines('Section,Question\nHall,Floor clean, dry')).toContain('/Hall,Floor clean, dry');
});

test('three columns without a header are rejected', () => {
  expect(parsePastedList('Hall\tFloor dry\tAl').error).toBe('ambiguous_columns');
});
