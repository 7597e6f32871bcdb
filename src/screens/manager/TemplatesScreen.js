import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';

import { FirstSyncFallback } from '../../components/sync/FirstSyncFallback';
import { OfflineAlert } from '../../components/sync/OfflineAlert';
import { FormTypeTile } from '../../components/taskList/FormTypeTile';
import { describeTemplate } from '../../components/template/templateLabels';
import {
  AppButton,
  EmptyView,
  GroupedList,
  InlineAlert,
  ListRow,
  NoMatchView,
  ScreenLayout,
  SearchInput,
  SegmentedTabs,
  StackHeader,
  StatusLabel,
} from '../../components/ui';
import { convertToOptions } from '../../config/labels';
import { getDraftContent } from '../../domain/templateDrafts';
import { useRuntime } from '../../hooks/contexts';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectTemplates } from '../../store/directory/directorySelectors';
import { selectTemplateDrafts } from '../../store/templates/templateDraftsSlice';
import { matchesSearch } from '../../utils/collections';

const SEARCH_THRESHOLD_COUNT = 10;
const TABS = convertToOptions({ published: 'Published', draft: 'Drafts', archived: 'Archived' });
const EMPTY_TABS = {
  published: {
    icon: 'file-check-outline',
    title: 'Nothing published',
    message: 'Publish a draft, and you can assign it to your team.',
  },
  draft: {
    icon: 'file-document-edit-outline',
    title: 'No drafts',
    message: 'Templates that are not published yet appear here.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing archived',
    message: 'Archive a template when you no longer assign it.',
  },
};

/** The server's templates, and those that exist only on this phone. */
const selectTemplateRows = createSelector(
  [selectTemplates, selectTemplateDrafts],
  (templates, drafts) => [
    ...Object.values(drafts)
      .filter(draft => !templates.some(({ id }) => id === draft.id))
      .map(draft => ({
        ...getDraftContent(draft),
        id: draft.id,
        status: 'draft',
        hasLocalChanges: true,
      })),
    ...templates.map(template => ({ ...template, hasLocalChanges: template.id in drafts })),
  ],
);

export function TemplatesScreen({ navigation, route }) {
  const status = route.params?.status ?? 'published';
  const { requestSync } = useRuntime();
  const templates = useFocusedSelector(selectTemplateRows);
  const [search, setSearch] = useState('');

  const newTemplate = templates.find(({ id }) => id === route.params?.newTemplateId);

  function assignNewTemplate() {
    navigation.setParams({ newTemplateId: undefined });
    navigation.navigate('Assign', { templateId: newTemplate.id });
  }

  function renderTemplate(template) {
    return (
      <ListRow
        title={template.name.trim() || 'Untitled'}
        subtitle={describeTemplate(template)}
        leading={<FormTypeTile type={template.type} />}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}>
        {template.hasLocalChanges && <StatusLabel label="Edited on this phone" color="warning" />}
      </ListRow>
    );
  }

  const newAction = {
    label: 'New template',
    icon: 'plus',
    onPress: () => navigation.navigate('NewTemplate'),
  };
  const firstUse = {
    icon: 'file-document-edit-outline',
    title: 'Create your first template',
    message: 'Build a checklist, audit or test once, then assign it to your team.',
    action: newAction,
  };
  return (
    <ScreenLayout
      header={<StackHeader title="Templates" />}
      toolbar={
        <>
          <SegmentedTabs
            label="Status"
            options={TABS}
            value={status}
            onChange={value => navigation.setParams({ status: value })}
          />
          {(templates.length > SEARCH_THRESHOLD_COUNT || search !== '') && (
            <SearchInput value={search} onChange={setSearch} />
          )}
        </>
      }
      footer={templates.length > 0 && <AppButton {...newAction} />}>
      <GroupedList
        groups={[
          {
            items: templates.filter(
              template => template.status === status && matchesSearch(template.name, search),
            ),
          },
        ]}
        renderRow={renderTemplate}
        header={
          <>
            <OfflineAlert message="You are offline. You can edit templates, and publish them later." />
            {newTemplate?.status === 'published' && (
              <InlineAlert
                color="success"
                icon="check-circle-outline"
                message={`“${newTemplate.name}” is ready for your team.`}
                action={{ label: 'Assign now', onPress: assignNewTemplate }}
              />
            )}
          </>
        }
        emptyView={
          <FirstSyncFallback>
            {search ? (
              <NoMatchView />
            ) : (
              <EmptyView {...(templates.length === 0 ? firstUse : EMPTY_TABS[status])} />
            )}
          </FirstSyncFallback>
        }
        onRefresh={requestSync}
      />
    </ScreenLayout>
  );
}
