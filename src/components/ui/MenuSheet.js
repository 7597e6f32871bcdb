import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/** @param {{actions: ({label, icon, subtitle?, isDestructive?, onPress} | false)[]}} props */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <BottomSheet title={title} layout="rows" onClose={onClose}>
      {actions.filter(Boolean).map(({ label, isDestructive, onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          title={label}
          titleColor={isDestructive ? 'error' : undefined}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}
