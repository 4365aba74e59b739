import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { TranslationStatus } from "@/application/translations";
import { SPACING } from "@/config/theme";
import { Chip, ChipGroup, ProgressBar, SearchField, Text } from "@/presentation/components";
import { formatCount, formatNumber } from "@/presentation/text/count.text";

export const STATUS_FILTERS = {
  pending: { label: "To do", statuses: ["missing", "outdated"] },
  outdated: { label: "Out of date", statuses: ["outdated"] },
  all: { label: "All", statuses: ["missing", "outdated", "current"] },
} satisfies Record<string, StatusFilter>;

export interface StatusFilter {
  label: string;
  statuses: TranslationStatus[];
}

interface TranslationListHeaderProps {
  counts: Record<TranslationStatus, number>;
  filter: StatusFilter;
  query: string;
  onChangeFilter: (filter: StatusFilter) => void;
  onChangeQuery: (query: string) => void;
}

export function TranslationListHeader({
  counts,
  filter,
  query,
  onChangeFilter,
  onChangeQuery,
}: TranslationListHeaderProps): ReactElement {
  function countTexts({ statuses }: StatusFilter): number {
    return statuses.reduce((sum, status) => sum + counts[status], 0);
  }

  const totalCount = countTexts(STATUS_FILTERS.all);
  return (
    <View style={styles.header}>
      <View style={styles.progress}>
        <Text variant="caption" color="textMuted">
          {`${formatNumber(counts.current)} of ${formatCount(totalCount, "text")} translated`}
        </Text>
        <ProgressBar label="Translated" progress={counts.current / totalCount} />
      </View>
      <SearchField label="Search texts" value={query} onChangeText={onChangeQuery} />
      <ChipGroup>
        {Object.values(STATUS_FILTERS).map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={`${option.label} · ${formatNumber(countTexts(option))}`}
            isSelected={option === filter}
            onPress={() => onChangeFilter(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  progress: { gap: 6, marginBottom: SPACING.sm },
});
