import type { MenuSnapshot } from "@cloche/domain";
import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { applyDesignToAllMenus } from "@/application/designs";
import { selectMenuIds, selectMenuSnapshot } from "@/application/menus";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import type { DesignImageField, ImageChange } from "@/application/uploads";
import { SPACING } from "@/config/theme";
import {
  Button,
  confirmAction,
  DeletedRecordScreen,
  Notice,
  ScreenContainer,
  ScreenHeader,
  useToast,
} from "@/presentation/components";
import { useAsyncAction, useUnsavedChangesGuard } from "@/presentation/hooks";
import type { DesignStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { MenuPreview } from "@/presentation/screens/preview/MenuPreview";
import { usePreviewSettings } from "@/presentation/screens/preview/usePreviewSettings";
import { formatCount } from "@/presentation/text/count.text";
import { DesignControls } from "./DesignControls";
import { useDesignDraft } from "./useDesignDraft";

function DesignEditor({ snapshot }: { snapshot: MenuSnapshot }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const otherMenuCount = useAppSelector(selectMenuIds).length - 1;
  const draft = useDesignDraft(snapshot.design);
  // The pressed option is marked first, and the page renders afterwards.
  const previewDraft = useDeferredValue(draft.previewDraft);
  const previewSettings = usePreviewSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const { closeScreen } = useUnsavedChangesGuard(draft.hasChanges);
  const submission = useAsyncAction((submit: () => Promise<void>) => submit());

  function changeImage(field: DesignImageField, change: ImageChange): void {
    draft.changeImage(field, change);
    if (field === "darkBgUrl") previewSettings.setColorScheme("dark");
  }

  async function saveDraft(): Promise<void> {
    await draft.saveChanges();
    if (draft.hasChanges) showToast("Design saved");
    closeScreen();
  }

  async function applyToAllMenus(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Apply to all menus?",
      message: `This saves the design, and replaces the design and images of ${formatCount(otherMenuCount, "other menu")}.`,
      confirmLabel: "Apply",
    });
    if (!isConfirmed) return;
    await draft.saveChanges();
    await dispatch(applyDesignToAllMenus(snapshot.design.id));
    showToast("Design applied to all menus");
    closeScreen();
  }

  const footer = (
    <>
      {submission.errorMessage !== null && (
        <Notice tone="danger" message={submission.errorMessage} />
      )}
      <View style={styles.buttons}>
        {otherMenuCount > 0 && (
          <Button
            variant="secondary"
            label="Apply to all menus"
            disabled={submission.isPending}
            onPress={() => submission.run(applyToAllMenus)}
            style={styles.applyButton}
          />
        )}
        <Button
          label="Save"
          isLoading={submission.isPending}
          onPress={() => submission.run(saveDraft)}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <ScreenContainer layout="fill" footer={footer}>
      <ScreenHeader
        title={`Design: ${snapshot.menu.name}`}
        actions={[
          {
            label: isExpanded ? "Show the controls" : "Enlarge the preview",
            icon: isExpanded ? "contract-outline" : "expand-outline",
            onPress: () => setIsExpanded(!isExpanded),
          },
        ]}
      />
      <MenuPreview savedSnapshot={snapshot} draft={previewDraft} settings={previewSettings} />
      {!isExpanded && (
        <DesignControls
          design={draft.design}
          imageChanges={draft.imageChanges}
          onChange={draft.changeSettings}
          onChangeImage={changeImage}
        />
      )}
    </ScreenContainer>
  );
}

export function DesignScreen({
  route,
}: FeatureScreenProps<DesignStackParams, "Design">): ReactElement {
  const snapshot = useAppSelector((state) => selectMenuSnapshot(state, route.params.menuId));
  return snapshot ? <DesignEditor snapshot={snapshot} /> : <DeletedRecordScreen noun="menu" />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
  applyButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});
