import { getLocalizedText, isCampaignActive, LIMITS, type Campaign } from "@cloche/domain";
import moment from "moment";
import type { ReactElement } from "react";
import { View } from "react-native";
import { selectCampaigns } from "@/application/campaigns";
import { selectCategoryById } from "@/application/categories";
import { selectMenuById } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import {
  ChevronRow,
  DeletedRecordScreen,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
  Thumbnail,
  useToast,
} from "@/presentation/components";
import { useSnapshotRefreshControl } from "@/presentation/hooks";
import type { DesignStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { useImageUri } from "@/presentation/screens/images/useImageUri";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { formatInstant } from "@/presentation/screens/schedules/wall-clock";

interface CampaignRowProps {
  campaign: Campaign;
  now: Date;
  onPress: () => void;
}

function CampaignRow({ campaign, now, onPress }: CampaignRowProps): ReactElement {
  const { id, title, imageUrl, endsAt, categoryId } = campaign;
  const { defaultLang, timeZone } = useCurrentVenue();
  const imageUri = useImageUri({ type: "campaign", id }, imageUrl);
  const category = useAppSelector((state) =>
    categoryId ? selectCategoryById(state, categoryId) : undefined,
  );
  const endTime = formatInstant(new Date(endsAt), timeZone);
  const endText = isCampaignActive(campaign, now)
    ? `Ends ${moment(endsAt).from(now)} · ${endTime}`
    : `Ended ${endTime}`;
  const targetName = category ? getLocalizedText(category.names, defaultLang) : "the whole menu";
  return (
    <ChevronRow
      leading={<Thumbnail uri={imageUri} size={60} icon="megaphone-outline" />}
      title={title}
      subtitle={`${endText}\nLeads to ${targetName}`}
      onPress={onPress}
    />
  );
}

export function CampaignsScreen({
  route,
  navigation,
}: FeatureScreenProps<DesignStackParams, "Campaigns">): ReactElement {
  const { menuId } = route.params;
  const showToast = useToast();
  const now = useCurrentMinute();
  const refreshControl = useSnapshotRefreshControl();
  const menu = useAppSelector((state) => selectMenuById(state, menuId));
  const campaigns = useAppSelector((state) => selectCampaigns(state, menuId));
  if (!menu) return <DeletedRecordScreen noun="menu" />;

  const sections = [
    { title: "Running", rows: campaigns.filter((campaign) => isCampaignActive(campaign, now)) },
    { title: "Ended", rows: campaigns.filter((campaign) => !isCampaignActive(campaign, now)) },
  ].filter(({ rows }) => rows.length > 0);

  function addCampaign(): void {
    if (campaigns.length < LIMITS.campaignsPerMenu) navigation.navigate("CampaignForm", { menuId });
    else showToast(`A menu holds up to ${LIMITS.campaignsPerMenu} campaigns. Delete one first.`);
  }

  return (
    <ScreenContainer refreshControl={refreshControl}>
      <ScreenHeader
        title="Campaigns"
        actions={[
          {
            label: "Preview",
            icon: "eye-outline",
            onPress: () => navigation.navigate("Preview", { menuId }),
          },
          { label: "Add campaign", icon: "add", onPress: addCampaign },
        ]}
      />
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <SectionHeader title={title} />
          {rows.map((campaign) => (
            <CampaignRow
              key={campaign.id}
              campaign={campaign}
              now={now}
              onPress={() =>
                navigation.navigate("CampaignForm", { menuId, campaignId: campaign.id })
              }
            />
          ))}
        </View>
      ))}
      {campaigns.length === 0 && (
        <EmptyState
          icon="megaphone-outline"
          title="No campaigns yet"
          message={`Announce an offer with a banner and a countdown at the top of “${menu.name}”.`}
          action={{ label: "Create a campaign", onPress: addCampaign }}
        />
      )}
    </ScreenContainer>
  );
}
