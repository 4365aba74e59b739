import { getRegionalPaperName, type CodeCard } from "@cloche/guest-menu/table-cards";
import { getLocales } from "expo-localization";
import { useState, type ReactElement, type ReactNode } from "react";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import {
  exportCodes,
  selectIsCodePublished,
  type ExportSettings,
  type LocalTable,
} from "@/application/tables";
import {
  Button,
  confirmAction,
  EmptyState,
  Notice,
  ProgressBar,
  ScreenContainer,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";
import { CodeCardView } from "./CodeCardView";
import { FormatChips, PdfSettingsRows } from "./ExportSettingsFields";
import { useCardCapture } from "./useCardCapture";

interface CodeExporterProps {
  /** Names the shared file. */
  fileTitle: string;
  /** A table has no `url` until the server has given it a code. */
  codes: Pick<LocalTable, "label" | "url" | "menuId">[];
  children: ReactNode;
}

function describeUnpublishedCodes(unpublishedCount: number, codeCount: number): string {
  if (codeCount === 1) return "Guests won't see this code's menu until you publish it.";
  return `Guests won't see the menu of ${formatCount(unpublishedCount, "table")} until you publish it.`;
}

/** A screen that displays the first of `codes` and exports all of them. */
export function CodeExporter({ fileTitle, codes, children }: CodeExporterProps): ReactElement {
  const dispatch = useAppDispatch();
  const venue = useCurrentVenue();
  const { viewRef, capturedCard, captureCard, finishCapture } = useCardCapture();
  const [settings, setSettings] = useState<ExportSettings>(() => ({
    format: "pdf",
    layoutName: "cards",
    paperName: getRegionalPaperName(getLocales()[0].regionCode),
  }));
  const unpublishedCount = useAppSelector(
    (state) => codes.filter(({ menuId }) => !selectIsCodePublished(state, menuId)).length,
  );
  const unpublishedMessage = describeUnpublishedCodes(unpublishedCount, codes.length);
  const cards = codes.flatMap(({ label, url }): CodeCard[] => (url ? [{ label, url }] : []));
  const unsentCount = codes.length - cards.length;
  const displayedCard = capturedCard ?? cards[0];
  const capturedNumber = cards.findIndex(({ url }) => url === capturedCard?.url) + 1;

  function confirmUnpublishedExport(): Promise<boolean> {
    return confirmAction({
      title: "The menu isn't published",
      message: `${unpublishedMessage} You won't need to print again.`,
      confirmLabel: "Export anyway",
    });
  }

  const exportAction = useAsyncAction(async () => {
    if (unpublishedCount > 0 && !(await confirmUnpublishedExport())) return;
    await dispatch(
      exportCodes({ ...settings, venue, title: fileTitle, cards, captureCard }),
    ).finally(finishCapture);
  });

  if (!displayedCard) {
    return (
      <ScreenContainer>
        {children}
        <EmptyState
          icon="cloud-upload-outline"
          tone="neutral"
          title="Waiting for the code"
          message="A new table gets its code as soon as your phone has a connection."
        />
      </ScreenContainer>
    );
  }

  const isArchive = cards.length > 1 && settings.format !== "pdf";
  const footer = (
    <>
      {exportAction.errorMessage && <Notice tone="danger" message={exportAction.errorMessage} />}
      {isArchive && capturedCard && (
        <ProgressBar
          progress={capturedNumber / cards.length}
          label={`Image ${capturedNumber} of ${cards.length}`}
        />
      )}
      <Button
        icon="share-outline"
        label={`Export ${isArchive ? "ZIP" : settings.format.toUpperCase()}`}
        isLoading={exportAction.isPending}
        onPress={exportAction.run}
      />
    </>
  );

  return (
    <ScreenContainer footer={footer}>
      {unpublishedCount > 0 && <Notice tone="warning" message={unpublishedMessage} />}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={`The export leaves out ${formatCount(unsentCount, "new table")} until your phone has a connection.`}
        />
      )}
      <FormatChips value={settings} onChange={setSettings} />
      <CodeCardView ref={viewRef} card={displayedCard} />
      {settings.format === "pdf" && <PdfSettingsRows value={settings} onChange={setSettings} />}
      {children}
    </ScreenContainer>
  );
}
