import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { ListRow } from "../rows/ListRow";
import { Icon } from "../text/Icon";

interface CollapsibleSectionProps {
  title: string;
  subtitle?: string;
  /** Keeps the section expanded, for example while a field inside it has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** Holds a form's optional fields. */
export function CollapsibleSection({
  title,
  subtitle,
  isForcedOpen = false,
  children,
}: CollapsibleSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isForcedOpen && !isExpanded) setIsExpanded(true);
  return (
    <View style={styles.section}>
      <ListRow
        title={title}
        subtitle={subtitle}
        color="primary"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="primary" />
        }
      />
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg },
});
