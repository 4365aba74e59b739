import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/config/theme";
import { createSearchMatcher } from "@/presentation/text/search.text";
import { SearchField } from "../fields/SearchField";
import { Text } from "../text/Text";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Displayed under `label`, and searched with it. */
  subtitle?: string;
  disabled?: boolean;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

/** The body of a select sheet. A long list gets a search field, and keeps its height. */
export function OptionList<Value>({ options, renderOption }: OptionListProps<Value>): ReactElement {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matchesQuery = createSearchMatcher(query);
  return (
    <View style={[styles.container, isSearchable && { height }]}>
      {isSearchable && (
        <SearchField label="Search" value={query} onChangeText={setQuery} style={styles.search} />
      )}
      <FlatList
        data={options.filter(({ label, subtitle = "" }) => matchesQuery(`${label} ${subtitle}`))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.empty}>
            Nothing matches. Try another word.
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  search: { marginHorizontal: SPACING.screen, marginBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.screen },
  empty: { paddingVertical: SPACING.xl },
});
