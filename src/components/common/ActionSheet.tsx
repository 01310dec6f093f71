import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { type IconName } from './Icon';
import { IconAvatar } from './IconAvatar';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet is dismissed, so it can open another sheet or a native picker. */
  onPress: () => void;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'footer' | 'onDismissed'> {
  actions: readonly SheetAction[];
}

const ICON_SIZE = 40;

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedAction}>
      {children}
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              <IconAvatar
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'primary'}
                size={ICON_SIZE}
              />
            }
            hasChevron={false}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
