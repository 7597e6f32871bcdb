// The conversion from storage format 1. It imports nothing, so that later changes cannot alter it.

const NEW_KEY_PREFIXES = {
  'device/runningTests/': 'device/runningExaminations/',
  'device/requestDrafts/': 'device/techRequestDrafts/',
};

function convertItem(item) {
  return {
    ...item,
    correctOptions: null,
    neutral: false,
    terms: [],
    totalled: null,
    visibleIf: null,
  };
}

const NEW_SETTINGS = { onDemand: 'off', studyText: '', validMonths: null };

function convertTemplate(template) {
  return template && { ...template, ...NEW_SETTINGS, items: template.items.map(convertItem) };
}

function convertTemplateDraft(draft) {
  return {
    ...draft,
    base: convertTemplate(draft.base),
    settings: { ...draft.settings, ...NEW_SETTINGS },
    sections: draft.sections.map(section => ({
      ...section,
      items: section.items.map(convertItem),
    })),
  };
}

function convertTask(task) {
  return {
    ...task,
    answers: task.answers.map(answer => ({
      ...answer,
      givenBy: null,
      commentedBy: null,
      conflicts: [],
    })),
    photoIds: task.answers.flatMap(answer => answer.photoIds),
    snapshotCount: 0,
    // Each copy of an "any" task is personal until the next pull.
    completionMode: 'all',
    cancellationCause: task.cancellationCause?.replace('completed_by_other', 'replaced') ?? null,
  };
}

function convertShift(shift) {
  const corrections = shift.corrections.map((correction, index) => {
    const next = shift.corrections[index + 1];
    return {
      ...correction,
      newStart: next ? next.previousStart : shift.start,
      newEnd: next ? next.previousEnd : shift.end,
      newBreakMinutes: next ? next.previousBreakMinutes : shift.breakMinutes,
    };
  });
  return { ...shift, corrections };
}

function listPreviousPhotoIds(entries, write, itemId) {
  const collection = write.type === 'task' ? 'tasks' : 'requests';
  const record = entries[`records/${collection}/${write.recordId}`];
  const earlierChanges = Object.values(entries)
    .filter(({ recordId, sequence }) => recordId === write.recordId && sequence < write.sequence)
    .sort((first, second) => first.sequence - second.sequence)
    .flatMap(({ body }) => body.changes);
  const versions = [...(record?.answers ?? [record]), ...earlierChanges];
  return (
    versions.filter(version => version?.photoIds && version.itemId === itemId).at(-1)?.photoIds ??
    []
  );
}

/** In format 1, a change's photoIds replaced the whole list. */
function convertWrite(write, entries) {
  const changes = write.body.changes.flatMap(({ photoIds, ...change }) => {
    if (!photoIds) {
      return [change];
    }
    const removedIds = listPreviousPhotoIds(entries, write, change.itemId).filter(
      id => !photoIds.includes(id),
    );
    return [
      ...photoIds.map(id => ({ ...change, photoIds: [id] })),
      ...removedIds.map(id => ({ ...change, removedPhotoIds: [id] })),
    ];
  });
  // A rejection now needs a note.
  const notes = changes.some(change => change.status === 'rejected') && [
    { id: write.writeId, text: 'No reason was given.', photoIds: [], createdAt: write.queuedAt },
  ];
  return { ...write, body: { ...write.body, changes, ...(notes && { notes }) } };
}

const CONVERTERS_BY_KEY_PREFIX = {
  checkpoint: checkpoint => ({ ...checkpoint, cursor: '' }),
  'records/tasks/': convertTask,
  'records/shifts/': convertShift,
  'records/templates/': convertTemplate,
  'records/templateVersions/': convertTemplate,
  'templateDrafts/byId/': convertTemplateDraft,
  'records/requests/': request => ({ ...request, conflicts: [], activity: [], dueAt: null }),
  'queue/writes/': convertWrite,
  'device/runningTests/': () => ({ elapsedMs: 0 }),
};

export function convertToFormat2(entries) {
  return Object.fromEntries(
    Object.entries(entries).map(([key, value]) => {
      const prefix = key.replace(/\/[^/]*$/, '/');
      return [
        key.replace(prefix, NEW_KEY_PREFIXES[prefix] ?? prefix),
        CONVERTERS_BY_KEY_PREFIX[prefix]?.(value, entries) ?? value,
      ];
    }),
  );
}
