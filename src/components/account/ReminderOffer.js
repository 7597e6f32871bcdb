import { IconAction, IconTile, ListRow, ListSection } from '../ui';
import { useReminderSetting } from './useReminderSetting';

/** Explains reminders before the system asks for its permission. It is shown until answered. */
export function ReminderOffer() {
  const { isEnabled, setEnabled } = useReminderSetting();
  return (
    isEnabled === undefined && (
      <ListSection>
        <ListRow
          title="Turn on reminders"
          subtitle="Get a notification 30 minutes before a task is due"
          leading={<IconTile icon="bell-outline" />}
          action={
            <IconAction icon="close" label="No reminders" onPress={() => setEnabled(false)} />
          }
          onPress={() => setEnabled(true)}
        />
      </ListSection>
    )
  );
}
