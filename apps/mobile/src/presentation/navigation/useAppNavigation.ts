import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { RootStackParams } from "./routes";

/** The current screen's navigation, typed with the root routes, which every screen can open. */
export function useAppNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation<StackNavigationProp<RootStackParams>>();
}
