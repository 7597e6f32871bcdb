import { useState } from 'react';

import { TemplateAlerts } from '../../components/template/TemplateAlerts';
import { TemplateFooter } from '../../components/template/TemplateFooter';
import { TemplateItemList } from '../../components/template/TemplateItemList';
import { TemplateMenuButton } from '../../components/template/TemplateMenuButton';
import { TemplateSettings } from '../../components/template/TemplateSettings';
import { useTemplateDraft } from '../../components/template/useTemplateDraft';
import { IconAction, ScreenLayout, StackHeader } from '../../components/ui';
import { hasText } from '../../domain/answers';
import { capitaliseText, joinDetails } from '../../utils/formatText';

function describeStatus({ template, hasLocalChanges }) {
  const version = template?.version > 0 && `Version ${template.version}`;
  return hasLocalChanges
    ? joinDetails(version || 'Draft', 'Edited')
    : joinDetails(capitaliseText(template?.status ?? 'draft'), version);
}

/** Params: templateId, and the type of a new template. */
export function TemplateEditorScreen({ navigation, route }) {
  const editor = useTemplateDraft(route.params);
  const [showsErrors, setShowsErrors] = useState(false);
  const { template, draft, isOwned } = editor;
  const { name } = draft.settings;

  const actions = (
    <>
      {draft.sections.some(({ items }) => items.some(item => !item.keyHidden)) && (
        <IconAction
          icon="eye-outline"
          label="Preview"
          color="primary"
          onPress={() => navigation.navigate('TemplatePreview', route.params)}
        />
      )}
      <TemplateMenuButton editor={editor} />
    </>
  );
  return (
    <ScreenLayout
      header={
        <StackHeader
          title={name.trim() || 'New template'}
          subtitle={describeStatus(editor)}
          action={actions}
        />
      }
      footer={
        (isOwned || template.status === 'published') && (
          <TemplateFooter editor={editor} onInvalid={() => setShowsErrors(true)} />
        )
      }>
      <TemplateItemList
        editor={editor}
        header={
          <>
            <TemplateAlerts editor={editor} />
            <TemplateSettings
              editor={editor}
              nameError={showsErrors && !hasText(name) ? 'Enter a name.' : undefined}
            />
          </>
        }
      />
    </ScreenLayout>
  );
}
