import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectMenus } from "@/application/menus";
import { selectIsSetupFinished, setupFinished } from "@/application/preferences";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { selectTables } from "@/application/tables";
import { selectPlanUsage } from "@/application/venue";
import { RADIUS, SPACING } from "@/config/theme";
import {
  ChevronRow,
  Icon,
  IconButton,
  ListRow,
  ProgressBar,
  SectionHeader,
} from "@/presentation/components";
import { useColors, useDisclosure, usePaywall } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { PublishSheet } from "@/presentation/screens/menus/PublishSheet";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";

interface SetupStep {
  title: string;
  isDone: boolean;
  onPress: () => unknown;
}

function StepRow({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactElement {
  if (isNext) {
    const leading = <Icon name="ellipse-outline" color="primary" />;
    return (
      <ChevronRow
        leading={leading}
        title={step.title}
        style={styles.step}
        color="primary"
        onPress={step.onPress}
      />
    );
  }
  const leading = step.isDone ? (
    <Icon name="checkmark-circle" color="success" />
  ) : (
    <Icon name="ellipse-outline" color="textMuted" />
  );
  return <ListRow leading={leading} title={step.title} style={styles.step} color="textMuted" />;
}

/** Leads a new venue to its first printed code. Exporting a code dispatches `setupFinished`. */
export function SetupChecklist(): ReactElement | null {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const venue = useCurrentVenue();
  const { runWithFeature } = usePaywall();
  const { openNewMenu, openNewProduct } = useMenuNavigation();
  const publishSheet = useDisclosure();
  const menus = useAppSelector(selectMenus);
  const hasProduct = useAppSelector((state) => selectPlanUsage(state).products > 0);
  const hasTable = useAppSelector((state) => selectTables(state).length > 0);
  const isFinished = useAppSelector((state) => selectIsSetupFinished(state, venue.id));
  const isPublished = menus.some(({ published }) => published);
  // Such a venue was set up earlier, possibly on another device.
  const [wasServingGuests] = useState(isPublished && hasTable);
  if (isFinished || wasServingGuests) return null;

  const [menu] = menus;
  const steps: SetupStep[] = [
    { title: "Create a menu", isDone: menu !== undefined, onPress: openNewMenu },
    {
      title: "Add your first item",
      isDone: hasProduct,
      onPress: () => menu && openNewProduct(menu.id),
    },
    {
      title: "Publish the menu",
      isDone: isPublished,
      onPress: () => runWithFeature("publishing", publishSheet.open),
    },
    {
      title: "Print a table's QR code",
      isDone: false,
      onPress: () => navigation.navigate("Drawer", { screen: "Tables" }),
    },
  ];
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <SectionHeader
        title="Get ready for guests"
        trailing={
          <IconButton
            icon="close"
            label="Hide checklist"
            color="textMuted"
            style={styles.close}
            onPress={() => dispatch(setupFinished(venue.id))}
          />
        }
      />
      <ProgressBar
        progress={doneCount / steps.length}
        label={`${doneCount} of ${steps.length} steps done`}
      />
      {steps.map((step) => (
        <StepRow key={step.title} step={step} isNext={step === nextStep} />
      ))}
      {menu && (
        <PublishSheet menu={menu} isOpen={publishSheet.isOpen} onClose={publishSheet.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  step: { borderBottomWidth: 0 },
  close: { marginEnd: -SPACING.md },
});
