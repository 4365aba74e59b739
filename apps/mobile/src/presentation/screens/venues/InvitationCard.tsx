import { ROLE_DESCRIPTIONS, ROLE_NAMES, type Invitation } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/application/store/hooks";
import { acceptInvitation, useDeclineInvitationMutation } from "@/application/team";
import { RADIUS, SPACING } from "@/config/theme";
import { Button, confirmAction, Notice, Text } from "@/presentation/components";
import { useAsyncAction, useColors, useErrorToast } from "@/presentation/hooks";

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, venueName, role } = invitation;
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [declineInvitation] = useDeclineInvitationMutation();
  const acceptance = useAsyncAction(() => dispatch(acceptInvitation(invitation)));

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Decline the invitation to ${venueName}?`,
      message: "To join later, you need a new invitation.",
      confirmLabel: "Decline",
      isDestructive: true,
    });
    if (isConfirmed) await declineInvitation({ params: { id } }).unwrap().catch(showError);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.primarySoft }]}>
      <View>
        <Text variant="heading">{venueName}</Text>
        <Text variant="caption">{`${ROLE_NAMES[role]} · ${ROLE_DESCRIPTIONS[role]}`}</Text>
      </View>
      {acceptance.errorMessage !== null && (
        <Notice tone="danger" message={acceptance.errorMessage} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="plain"
          label="Decline"
          aria-label={`Decline ${venueName}`}
          style={styles.button}
          onPress={confirmDecline}
        />
        <Button
          label="Join"
          aria-label={`Join ${venueName}`}
          isLoading={acceptance.isPending}
          style={styles.button}
          onPress={acceptance.run}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.control },
  buttons: { flexDirection: "row", gap: SPACING.sm },
  button: { flex: 1 },
});
