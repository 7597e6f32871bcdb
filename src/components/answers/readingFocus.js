// Lets the keyboard's Next key move from one number or amount of a form to the following one.
import { createContext, use, useCallback, useMemo } from 'react';

import { getItemKind } from '../../domain/itemKinds';

export const ReadingFocusContext = createContext(null);

function createReadingFocus(items, scrollToItem) {
  const readingIds = items
    .filter(item => getItemKind(item).valueType === 'decimal')
    .map(item => item.id);
  const inputs = new Map();
  // The list is virtualised, so the next input may mount only after the scroll.
  let pendingId = null;

  function focusPendingInput() {
    if (inputs.get(pendingId)) {
      inputs.get(pendingId).focus();
      pendingId = null;
    }
  }

  return {
    findNextId: itemId => readingIds[readingIds.indexOf(itemId) + 1],
    registerInput(itemId, input) {
      inputs.set(itemId, input);
      focusPendingInput();
    },
    focusItem(itemId) {
      pendingId = itemId;
      scrollToItem(itemId);
      focusPendingInput();
    },
  };
}

/** Returns the value for ReadingFocusContext. */
export function useReadingFocus(items, scrollToItem) {
  return useMemo(() => createReadingFocus(items, scrollToItem), [items, scrollToItem]);
}

/** Returns the props for the input of `itemId`; none outside a form's list. */
export function useNextReadingKey(itemId) {
  const readingFocus = use(ReadingFocusContext);
  const ref = useCallback(
    input => readingFocus?.registerInput(itemId, input),
    [itemId, readingFocus],
  );
  const nextId = readingFocus?.findNextId(itemId);
  return nextId
    ? {
        ref,
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => readingFocus.focusItem(nextId),
      }
    : { ref };
}
