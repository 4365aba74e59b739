import type { ImportConfirmation, ImportDraft } from "@cloche/domain";
import { StackActions } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { selectCategoryById } from "@/application/categories";
import { selectMenuSnapshot } from "@/application/menus";
import { selectProductById } from "@/application/products";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector, useAppStore } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store";
import { selectIsOnline } from "@/application/sync";
import { SPACING } from "@/config/theme";
import {
  Button,
  ConnectionNotice,
  EmptyState,
  LoadingState,
  Notice,
  ScreenContainer,
  useToast,
} from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import type { FeatureScreenProps, ImportStackParams } from "@/presentation/navigation/routes";
import { formatProductCount } from "@/presentation/text/count.text";
import { DraftCategoryRow } from "./DraftCategoryRow";
import { DraftProductRow } from "./DraftProductRow";
import { MorePages } from "./MorePages";
import { createImportChanges, filterSelectedRows, findInvalidRowKey } from "./review.confirmation";
import type { EditRows, ReviewEdits } from "./review.edits";
import { createReviewRows, type CategoryRow, type ChildRow } from "./review.rows";
import { getMenuNameError, ReviewSettings, type ImportSettings } from "./ReviewSettings";
import { UpdateRow } from "./UpdateRow";
import { useImportSubmission } from "./useImportSubmission";

type ListRow = CategoryRow | ChildRow;

/** Returns the menu that a CSV file was exported from. */
function findExportedMenuId(state: RootState, draft: ImportDraft): string | undefined {
  for (const { id } of draft.categories.flatMap(({ items }) => items)) {
    const product = id ? selectProductById(state, id) : undefined;
    if (product) return selectCategoryById(state, product.categoryId)?.menuId;
  }
  return undefined;
}

export function ImportReviewScreen({
  route,
}: FeatureScreenProps<ImportStackParams, "ImportReview">): ReactElement {
  const { draft } = route.params;
  const store = useAppStore();
  const showToast = useToast();
  const { createId } = useServices();
  const { currency, defaultLang } = useCurrentVenue();
  const isOnline = useAppSelector(selectIsOnline);
  const listRef = useRef<FlashListRef<ListRow>>(null);

  // The IDs stay the same across attempts, so that a retry after a lost reply writes once.
  const [ids] = useState(() => ({ confirmation: createId(), newMenu: createId() }));
  const [drafts, setDrafts] = useState([draft]);
  const [edits, setEdits] = useState<ReviewEdits>({});
  const [initialSettings] = useState<ImportSettings>(() => ({
    menuId: route.params.menuId ?? findExportedMenuId(store.getState(), draft) ?? null,
    newMenuName: "Menu",
    language: draft.language ?? defaultLang,
  }));
  const [settings, setSettings] = useState(initialSettings);
  const { menuId, newMenuName, language } = settings;
  const { closeScreen } = useUnsavedChangesGuard(
    Object.keys(edits).length > 0 || settings !== initialSettings || drafts.length > 1,
  );

  const menu = useAppSelector((state) => (menuId ? selectMenuSnapshot(state, menuId) : undefined));
  const context = useMemo(
    () => ({ language, defaultLang, createId }),
    [language, defaultLang, createId],
  );
  const { categories, unchangedCount } = useMemo(
    () =>
      createReviewRows(
        drafts.flatMap((page) => page.categories),
        menu,
        context,
      ),
    [drafts, menu, context],
  );
  const rows = useMemo(
    () => categories.flatMap((category) => [category, ...category.children]),
    [categories],
  );
  const duplicateCount = rows.filter((row) => row.type === "newProduct" && row.duplicateIn).length;
  const selected = filterSelectedRows(categories, edits);
  const selectedCount = selected.reduce((sum, { children }) => sum + children.length, 0);

  const editRows = useCallback<EditRows>((keys, edit) => {
    setEdits((current) => ({
      ...current,
      ...Object.fromEntries(keys.map((key) => [key, { ...current[key], ...edit }])),
    }));
  }, []);

  const submission = useImportSubmission(({ confirmation, productCount }) => {
    showToast(`Imported ${formatProductCount(productCount)}`);
    const params = { menuId: confirmation.menuId };
    closeScreen(StackActions.popTo("MenuStack", { screen: "MenuEditor", params }));
  });

  function createConfirmation(): ImportConfirmation {
    return {
      id: ids.confirmation,
      ...(menuId ? { menuId } : { menuId: ids.newMenu, newMenuName }),
      ...createImportChanges(selected, edits, context, currency),
    };
  }

  async function submitReview(): Promise<void> {
    const invalidKey = findInvalidRowKey(selected, edits, currency);
    const invalidIndex = rows.findIndex(({ key }) => key === invalidKey);
    if (getMenuNameError(settings)) listRef.current?.scrollToTop({ animated: true });
    else if (invalidIndex >= 0)
      await listRef.current?.scrollToIndex({ index: invalidIndex, animated: true });
    else await submission.run({ confirmation: createConfirmation(), productCount: selectedCount });
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === "category")
      return <DraftCategoryRow row={row} edits={edits} onEdit={editRows} />;
    if (row.type === "newProduct")
      return <DraftProductRow row={row} edit={edits[row.key]} onEdit={editRows} />;
    return <UpdateRow row={row} edit={edits[row.key]} onEdit={editRows} />;
  }

  const { unansweredRequest } = submission;
  if (unansweredRequest) {
    return (
      <ScreenContainer>
        {submission.isPending ? (
          <LoadingState message="Importing…" />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title="The import was interrupted"
            message="Check your connection, then finish it. Your corrections are kept, and nothing is imported twice."
            action={{
              label: "Finish the import",
              onPress: () => submission.run(unansweredRequest),
            }}
          />
        )}
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      layout="fill"
      footer={
        <>
          <ConnectionNotice subject="Importing" />
          {submission.errorMessage !== null && isOnline && (
            <Notice tone="danger" message={submission.errorMessage} />
          )}
          <Button
            label={
              selectedCount > 0
                ? `Import ${formatProductCount(selectedCount)}`
                : "Nothing to import"
            }
            isLoading={submission.isPending}
            disabled={!isOnline || selectedCount === 0}
            onPress={submitReview}
          />
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // Rows are recycled, so a focused input must not outlive a scroll.
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ReviewSettings
            settings={settings}
            drafts={drafts}
            unchangedCount={unchangedCount}
            duplicateCount={duplicateCount}
            onChange={setSettings}
            onShowMorePages={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        }
        ListFooterComponent={
          <MorePages
            suggestedUrls={draft.suggestedUrls}
            onDraft={(page) => setDrafts((current) => [...current, page])}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen },
});
