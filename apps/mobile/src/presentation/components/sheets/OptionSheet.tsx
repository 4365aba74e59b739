import { FlashList } from "@shopify/flash-list";
import { Fragment, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { createSearchMatcher } from "@/presentation/text/search.text";
import { SearchField } from "../fields/SearchField";
import { Text } from "../text/Text";
import { BottomSheet, type SheetProps } from "./BottomSheet";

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

interface OptionSheetProps<Value> extends SheetProps, OptionListProps<Value> {
  title: string;
  footer?: ReactNode;
}

function SearchableOptionList<Value>({
  options,
  renderOption,
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const matchesQuery = createSearchMatcher(query);
  return (
    <>
      <SearchField label="Search" value={query} onChangeText={setQuery} style={styles.search} />
      <FlashList
        data={options.filter(({ label, subtitle = "" }) => matchesQuery(`${label} ${subtitle}`))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.empty}>
            Nothing matches. Try another word.
          </Text>
        }
      />
    </>
  );
}

/** A sheet that fits a few `options`, and takes the full height with a search field for more. */
export function OptionSheet<Value>({
  options,
  renderOption,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <BottomSheet layout="fill" {...sheetProps}>
        <SearchableOptionList options={options} renderOption={renderOption} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {options.map((option) => (
          <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.screen, marginBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.screen },
  empty: { paddingVertical: SPACING.xl },
});
