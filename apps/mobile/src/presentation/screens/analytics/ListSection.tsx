import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Button, SectionHeader, Text } from "@/presentation/components";

const COLLAPSED_ROW_COUNT = 5;

interface ListSectionProps {
  title: string;
  /** What the rows mean, or what to do about them. */
  advice: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function ListSection({
  title,
  advice,
  emptyMessage,
  children: rows,
}: ListSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const extraRowCount = rows.length - COLLAPSED_ROW_COUNT;
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <Text variant="caption" color="textMuted" style={styles.advice}>
        {rows.length > 0 ? advice : emptyMessage}
      </Text>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {extraRowCount > 0 && (
        <Button
          variant="plain"
          size="compact"
          label={isExpanded ? "Show fewer" : `Show ${extraRowCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { marginBottom: SPACING.xs },
});
