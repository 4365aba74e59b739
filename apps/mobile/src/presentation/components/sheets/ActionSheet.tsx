import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { PressHandler } from "../buttons/Touchable";
import { ListRow } from "../rows/ListRow";
import type { IconName } from "../text/Icon";
import { BottomSheet, type SheetProps } from "./BottomSheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  subtitle?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  actions: readonly SheetAction[];
}

/** Closes itself, then runs the chosen action. Keep it mounted while closed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const pendingActionRef = useRef<SheetAction | null>(null);

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.onPress();
  }

  // iOS cannot present another sheet or a picker until this one is dismissed. Android can, and
  // has no dismiss event.
  function selectAction(action: SheetAction): void {
    pendingActionRef.current = action;
    sheetProps.onClose();
    if (Platform.OS === "android") runPendingAction();
  }

  return (
    <BottomSheet onDismiss={runPendingAction} {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            color={action.isDestructive ? "danger" : undefined}
            disabled={action.disabled}
            style={styles.action}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: { borderBottomWidth: 0 },
});
