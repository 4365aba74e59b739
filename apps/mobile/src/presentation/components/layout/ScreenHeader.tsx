import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Button } from "../buttons/Button";
import { IconButton } from "../buttons/IconButton";
import type { PressHandler } from "../buttons/Touchable";
import type { IconName } from "../text/Icon";

export interface HeaderAction {
  label: string;
  /** Without an icon, `label` is displayed. */
  icon?: IconName;
  onPress: PressHandler;
  disabled?: boolean;
}

interface ScreenHeaderProps {
  title: string;
  actions?: HeaderAction[];
}

function HeaderButton({ icon, ...buttonProps }: HeaderAction): ReactElement {
  return icon ? (
    <IconButton icon={icon} color="primary" size={icon === "add" ? 28 : 23} {...buttonProps} />
  ) : (
    <Button variant="plain" style={styles.textButton} {...buttonProps} />
  );
}

/** Sets the navigation header's title and its buttons at the right. Renders nothing itself. */
export function ScreenHeader({ title, actions }: ScreenHeaderProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <View style={styles.actions}>
          {actions?.map((action) => (
            <HeaderButton key={action.label} {...action} />
          ))}
        </View>
      ),
    });
  }, [navigation, title, actions]);

  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", paddingEnd: SPACING.sm },
  textButton: { minHeight: 44, paddingHorizontal: SPACING.md },
});
