import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Text } from "@/presentation/components";

interface IntroductionProps {
  title: string;
  message: string;
}

export function Introduction({ title, message }: IntroductionProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
