import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { CampaignFormScreen } from "@/presentation/screens/campaigns/CampaignFormScreen";
import { CampaignsScreen } from "@/presentation/screens/campaigns/CampaignsScreen";
import { DesignScreen } from "@/presentation/screens/design/DesignScreen";
import { PreviewScreen } from "@/presentation/screens/preview/PreviewScreen";
import { TranslationsScreen } from "@/presentation/screens/translations/TranslationsScreen";
import type { DesignStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<DesignStackParams>();

export function DesignStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="Design" component={DesignScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Campaigns" component={CampaignsScreen} />
      <Stack.Screen name="CampaignForm" component={CampaignFormScreen} />
      <Stack.Screen name="Translations" component={TranslationsScreen} />
    </Stack.Navigator>
  );
}
