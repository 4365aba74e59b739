import { getLocalizedText, getNextServiceDayStart, isSoldOut, type Product } from "@cloche/domain";
import { FlashList } from "@shopify/flash-list";
import * as Haptics from "expo-haptics";
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { selectCategoryById } from "@/application/categories";
import { selectMenuById, selectMenuIds } from "@/application/menus";
import { selectMenuTree, setProductAvailability } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  Chip,
  ChipGroup,
  EmptyState,
  SearchField,
  SwitchRow,
  Text,
} from "@/presentation/components";
import {
  useDispatchWithToast,
  useErrorToast,
  useSnapshotRefreshControl,
} from "@/presentation/hooks";
import { createProductSearch } from "@/presentation/screens/menus/product-filter.rules";
import { flattenTree, listProductIds } from "@/presentation/screens/menus/tree.rules";
import { useFilteredTree } from "@/presentation/screens/menus/useFilteredTree";
import { useSameNameOffer } from "@/presentation/screens/product/useSameNameOffer";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { AvailabilityRow } from "./AvailabilityRow";

function CategoryHeading({ categoryId }: { categoryId: string }): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const category = useAppSelector((state) => selectCategoryById(state, categoryId));
  const menuName = useAppSelector(
    (state) => category && selectMenuById(state, category.menuId)?.name,
  );
  return (
    <Text variant="heading" role="heading" numberOfLines={2} style={styles.heading}>
      {category && getLocalizedText(category.names, defaultLang)}
      <Text variant="label" color="textMuted">{`  ${menuName ?? ""}`}</Text>
    </Text>
  );
}

/** Every product of every menu, with one tap to mark it sold out. */
export function AvailabilityList(): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const showError = useErrorToast();
  const offerChange = useSameNameOffer();
  const refreshControl = useSnapshotRefreshControl();
  const now = useCurrentMinute();
  const { defaultLang, timeZone } = useCurrentVenue();
  const [query, setQuery] = useState("");
  const [isSoldOutOnly, setIsSoldOutOnly] = useState(false);
  const [isUntilTomorrow, setIsUntilTomorrow] = useState(false);
  const deferredQuery = useDeferredValue(query);

  const tree = useAppSelector(
    (state) => selectMenuIds(state).flatMap((menuId) => selectMenuTree(state, menuId)),
    shallowEqual,
  );
  const search = useMemo(
    () => createProductSearch(deferredQuery, defaultLang),
    [deferredQuery, defaultLang],
  );
  const matchingTree = useFilteredTree(tree, deferredQuery ? search : null);
  const isSoldOutNow = useCallback((product: Product) => isSoldOut(product, now), [now]);
  const visibleTree = useFilteredTree(matchingTree, isSoldOutOnly ? isSoldOutNow : null);
  const rows = useMemo(
    () => flattenTree(visibleTree.filter(({ productIds }) => productIds.length > 0)),
    [visibleTree],
  );

  const changeAvailability = useCallback(
    async (product: Product, soldOut: boolean) => {
      const until =
        soldOut && isUntilTomorrow ? getNextServiceDayStart(new Date(), timeZone) : null;
      const availability = { soldOut, soldOutUntil: until?.toISOString() ?? null };
      void Haptics.selectionAsync();
      const isSaved = await dispatchWithToast(setProductAvailability(product.id, availability));
      if (isSaved) await offerChange(product, availability).catch(showError);
    },
    [dispatchWithToast, offerChange, showError, isUntilTomorrow, timeZone],
  );

  if (listProductIds(tree).length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="restaurant-outline"
          title="No items yet"
          message="Once a menu has items, mark them sold out here with one tap."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        label="Search all menus"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ChipGroup layout="scroll">
        <Chip
          role="radio"
          label="All items"
          isSelected={!isSoldOutOnly}
          onPress={() => setIsSoldOutOnly(false)}
        />
        <Chip
          role="radio"
          label="Sold out now"
          isSelected={isSoldOutOnly}
          onPress={() => setIsSoldOutOnly(true)}
        />
      </ChipGroup>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === "category" ? (
            <CategoryHeading categoryId={item.id} />
          ) : (
            <AvailabilityRow productId={item.id} now={now} onChange={changeAvailability} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <SwitchRow
            icon="moon-outline"
            title="Back in stock at 04:00"
            subtitle="For the items you mark next"
            value={isUntilTomorrow}
            onChange={setIsUntilTomorrow}
          />
        }
        ListEmptyComponent={
          query ? (
            <EmptyState
              icon="search-outline"
              title="No item matches"
              message="Try a shorter word."
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing is sold out"
              message="Guests can order everything."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.screen, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.screen },
  emptyContent: { flexGrow: 1 },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
