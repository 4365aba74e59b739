import { getLocalTime, type MenuSnapshot } from "@cloche/domain";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { selectMenuSnapshot } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  DeletedRecordScreen,
  Notice,
  ScreenContainer,
  ScreenHeader,
} from "@/presentation/components";
import type { DesignStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { describeExclusion } from "@/presentation/screens/schedules/exclusion.text";
import { MenuPreview } from "./MenuPreview";
import type { PreviewDraft } from "./preview.rules";
import { usePreviewSettings } from "./usePreviewSettings";

type PreviewParams = DesignStackParams["Preview"];

interface PreviewProps {
  snapshot: MenuSnapshot;
  params: PreviewParams;
}

function createDraft({ draftProduct: product, draftPhotos = [] }: PreviewParams): PreviewDraft {
  if (!product) return { photos: [] };
  const target = { type: "product", id: product.id } as const;
  return { product, photos: draftPhotos.map((photo) => ({ ...photo, target })) };
}

function Preview({ snapshot, params }: PreviewProps): ReactElement {
  const { timeZone } = useCurrentVenue();
  const settings = usePreviewSettings(params.language);
  const draft = useMemo(() => createDraft(params), [params]);
  const { product } = draft;
  const menu = { ...snapshot.menu, published: true };
  const category = snapshot.categories.find(({ id }) => id === product?.categoryId);
  const exclusion =
    product &&
    category &&
    describeExclusion({ menu, category, product }, getLocalTime(settings.now, timeZone));

  function getNotice(): string | null {
    if (exclusion) return `Guests wouldn't see this item. ${exclusion}.`;
    if (product?.containsAlcohol && menu.ageGate) return "This item shows after the age check.";
    if (!snapshot.menu.published) return "This menu isn't published, so guests can't see it yet.";
    return null;
  }

  const notice = getNotice();
  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title={`Preview: ${menu.name}`} />
      <MenuPreview
        savedSnapshot={snapshot}
        draft={draft}
        settings={settings}
        openProductId={exclusion ? undefined : product?.id}
      />
      {notice !== null && <Notice message={notice} style={styles.notice} />}
    </ScreenContainer>
  );
}

export function PreviewScreen({
  route: { params },
}: FeatureScreenProps<DesignStackParams, "Preview">): ReactElement {
  const snapshot = useAppSelector((state) => selectMenuSnapshot(state, params.menuId));
  if (!snapshot) return <DeletedRecordScreen noun="menu" />;
  return <Preview snapshot={snapshot} params={params} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginVertical: SPACING.sm },
});
