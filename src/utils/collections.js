import { foldText } from '../domain/textFolding';

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function sortByText(elements, getText) {
  return [...elements].sort((first, second) => collator.compare(getText(first), getText(second)));
}

export function splitIntoBatches(elements, batchSize) {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function toggleElement(elements, element) {
  return elements.includes(element)
    ? elements.filter(candidate => candidate !== element)
    : [...elements, element];
}

export function matchesSearch(text, search) {
  return foldText(text).includes(foldText(search));
}

/** Sending only these keeps what someone else has changed in the other fields. */
export function pickChangedFields(original, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]),
    ),
  );
}
