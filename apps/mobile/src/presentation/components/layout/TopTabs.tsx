import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { TabBar, type Tab } from "./TabBar";

const Tabs = createMaterialTopTabNavigator<Record<string, undefined>>();

interface TopTabsProps {
  pages: readonly (Tab<string> & { content: ReactElement })[];
}

/** Swipeable pages that fill the rest of a screen. A page mounts when it is first opened. */
export function TopTabs({ pages }: TopTabsProps): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ lazy: true }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={pages}
          value={state.routeNames[state.index]}
          onChange={(name) => navigation.navigate(name)}
        />
      )}
    >
      {pages.map((page) => (
        <Tabs.Screen key={page.value} name={page.value}>
          {() => page.content}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
