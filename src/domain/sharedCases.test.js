// The server's tests run the same files.
import { buildAnswer, buildItem, buildUser } from '../../dev/testing/records';
import openapi from '../../server/openapi.json';
import mergingCases from '../../server/tests/cases/merging.json';
import publishingCases from '../../server/tests/cases/publishing.json';
import referenceCases from '../../server/tests/cases/references.json';
import permissionCases from '../../server/tests/cases/tech_request_permissions.json';
import foldingCases from '../../server/tests/cases/text_folding.json';
import visibilityCases from '../../server/tests/cases/visibility.json';
import { hasEqualFields } from './changes';
import { FORM_TYPES } from './formTypes';
import { ITEM_KINDS } from './itemKinds';
import { clearForbiddenSettings } from './items';
import { applyAnswerChanges } from './tasks';
import { canEditTechRequest, listNextStatuses } from './techRequests';
import { ITEM_FIELD_NAMES } from './templateDrafts';
import { findItemError, findItemErrors } from './templateValidation';
import { foldText } from './textFolding';
import { pairVisibleAnswers } from './visibility';

test.each([
  ['ItemKind', ITEM_KINDS],
  ['FormType', FORM_TYPES],
])('the app knows every %s of the API', (schemaName, table) => {
  expect(Object.keys(table).sort()).toEqual(
    [...openapi.components.schemas[schemaName].enum].sort(),
  );
});

test.each(mergingCases)('merging: $name', ({ answer, change, expected }) => {
  const item = buildItem();

  const [merged] = applyAnswerChanges(
    [buildAnswer(item, answer)],
    [{ itemId: item.id, ...change }],
  );

  expect(merged).toMatchObject(expected);
});

test.each(publishingCases)('publishing: $name', ({ type, item: fields, expected }) => {
  const item = buildItem(fields);
  const isKeptAsIs = hasEqualFields(
    item,
    clearForbiddenSettings(item, FORM_TYPES[type]),
    ITEM_FIELD_NAMES,
  );

  expect(isKeptAsIs && findItemError(item, FORM_TYPES[type]) === null).toBe(expected === null);
});

describe.each(permissionCases)('a request: $name', ({ role, relations, status, ...expected }) => {
  const user = buildUser({ role });
  const request = { status, ...Object.fromEntries(relations.map(name => [`${name}Id`, user.id])) };

  test('next statuses', () => {
    expect(listNextStatuses(user, request)).toEqual(expected.nextStatuses);
  });

  test('editing', () => {
    expect(canEditTechRequest(user, request)).toBe(expected.canEdit);
  });
});

test.each(visibilityCases)('visibility: $name', ({ entries, expectedLastValue }) => {
  const items = entries.map(entry => buildItem(entry.item));
  const answers = items.map((item, index) => buildAnswer(item, entries[index].answer));

  const lastPair = pairVisibleAnswers(items, answers).find(({ item }) => item === items.at(-1));

  expect(lastPair ? lastPair.answer.value : 'hidden').toBe(expectedLastValue);
});

test.each(referenceCases)('references: $name', ({ items, expected }) => {
  expect([...findItemErrors(items.map(buildItem), FORM_TYPES.checklist).values()]).toEqual(
    expected,
  );
});

test.each(foldingCases)('folding: $name', ({ text, expected }) => {
  expect(foldText(text)).toBe(expected);
});
