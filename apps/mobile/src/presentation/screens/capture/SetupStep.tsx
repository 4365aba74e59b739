import { CAPTURE_ANGLES, type JobErrorCode } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { RADIUS, SPACING } from "@/config/theme";
import {
  dishWidthFormSchema,
  formatWidth,
  type DishWidth,
} from "@/domain/capture/dish-width.rules";
import {
  ConnectionNotice,
  FormContainer,
  Icon,
  Notice,
  Text,
  type IconName,
} from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { AngleDrawing } from "./AngleDrawing";
import { ANGLE_NAMES, JOB_ERROR_ADVICE } from "./capture.text";
import { DishWidthFields } from "./DishWidthFields";
import { GenerationCost } from "./GenerationCost";

interface SetupStepProps {
  dishWidth: DishWidth;
  /** Why the model that this capture replaces failed. */
  previousError?: JobErrorCode | null;
  onSubmit: (dishWidth: DishWidth) => void;
}

const TIPS: { icon: IconName; text: string }[] = [
  { icon: "hand-left-outline", text: "Leave the plate still." },
  { icon: "sparkles-outline", text: "Clear the table, mats and cutlery too." },
  { icon: "contrast-outline", text: "Contrast the plate with the table." },
  { icon: "wine-outline", text: "Avoid clear glass." },
];

export function SetupStep({
  dishWidth: { widthCm, unit },
  previousError,
  onSubmit,
}: SetupStepProps): ReactElement {
  const colors = useColors();
  const isOnline = useAppSelector(selectIsOnline);
  const form = useForm({
    resolver: zodResolver(dishWidthFormSchema),
    defaultValues: { unit, width: widthCm === null ? "" : formatWidth(widthCm, unit) },
  });

  return (
    <FormContainer
      submitLabel="Continue"
      isSubmitDisabled={!isOnline}
      onSubmit={form.handleSubmit(onSubmit)}
    >
      <ConnectionNotice subject="Capturing in 3D" />
      {previousError && <Notice tone="warning" message={JOB_ERROR_ADVICE[previousError]} />}
      <View style={styles.angles}>
        {CAPTURE_ANGLES.map((angle) => (
          <View key={angle} style={[styles.angle, { backgroundColor: colors.card }]}>
            <AngleDrawing angle={angle} size={80} />
            <Text variant="label">{ANGLE_NAMES[angle]}</Text>
          </View>
        ))}
      </View>
      <View style={styles.tips}>
        {TIPS.map(({ icon, text }) => (
          <View key={icon} style={styles.tip}>
            <Icon name={icon} size={19} color="primary" />
            <Text style={styles.tipText}>{text}</Text>
          </View>
        ))}
      </View>
      <DishWidthFields form={form} />
      <GenerationCost />
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  angles: { flexDirection: "row", gap: SPACING.sm },
  angle: {
    flex: 1,
    alignItems: "center",
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  tips: { gap: SPACING.sm },
  tip: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tipText: { flex: 1 },
});
