import {
  getLocalDate,
  isEmailContact,
  isOutsideOpeningHours,
  LANGUAGE_NAMES,
  type Reservation,
  type ReservationStatus,
} from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SPACING, type Tone } from "@/config/theme";
import { Badge, Button, IconButton, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { formatTime } from "@/presentation/screens/schedules/wall-clock";
import { formatCount } from "@/presentation/text/count.text";
import { callGuest, mailGuest, textGuest } from "./contact.links";
import type { AnswerActions } from "./useAnswerFlow";

const STATUS_BADGES: Record<ReservationStatus, { label: string; tone: Tone }> = {
  new: { label: "Not answered", tone: "warning" },
  accepted: { label: "Accepted", tone: "success" },
  declined: { label: "Declined", tone: "neutral" },
  cancelled: { label: "Cancelled by the guest", tone: "danger" },
};

interface ReservationRowProps {
  reservation: Reservation;
  /** Absent for the reservations of past days. */
  actions?: AnswerActions;
}

function ContactButtons({ reservation }: ReservationRowProps): ReactElement {
  const venue = useCurrentVenue();
  const { name, contact } = reservation;
  if (isEmailContact(contact)) {
    return (
      <IconButton
        icon="mail-outline"
        color="primary"
        label={`Write to ${name}`}
        onPress={() => mailGuest(reservation)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="chatbubble-outline"
        color="primary"
        label={`Write to ${name}`}
        onPress={() => textGuest(reservation, venue)}
      />
      <IconButton
        icon="call-outline"
        color="primary"
        label={`Call ${name}`}
        onPress={() => callGuest(reservation)}
      />
    </>
  );
}

function AnswerButtons({ reservation, actions }: Required<ReservationRowProps>): ReactElement {
  const { id, name, status } = reservation;
  const isNew = status === "new";
  const buttonProps = {
    size: "compact",
    disabled: actions.isDisabled,
    style: isNew ? styles.fill : styles.link,
  } as const;
  return (
    <View style={styles.line}>
      {status !== "declined" && (
        <Button
          {...buttonProps}
          variant={isNew ? "secondary" : "plain"}
          label={isNew ? "Decline" : "Decline after all"}
          aria-label={`Decline ${name}`}
          onPress={() => actions.startDeclining(reservation)}
        />
      )}
      {status !== "accepted" && (
        <Button
          {...buttonProps}
          variant={isNew ? "primary" : "plain"}
          label={isNew ? "Accept" : "Accept after all"}
          aria-label={`Accept ${name}`}
          isLoading={actions.pendingId === id}
          onPress={() => actions.acceptReservation(reservation)}
        />
      )}
    </View>
  );
}

function TimeWarning({ at }: Pick<Reservation, "at">): ReactElement | null {
  const { timeZone, openingHours } = useCurrentVenue();
  const now = useCurrentMinute();
  if (new Date(at) < now) return <Badge tone="warning" label="This time has passed" />;
  return isOutsideOpeningHours(
    openingHours,
    getLocalDate(at, timeZone),
    formatTime(at, timeZone),
  ) ? (
    <Badge tone="warning" label="Outside opening hours" />
  ) : null;
}

export function ReservationRow({ reservation, actions }: ReservationRowProps): ReactElement {
  const colors = useColors();
  const { timeZone, defaultLang } = useCurrentVenue();
  const { name, contact, partySize, at, note, message, status, lang, tableLabel } = reservation;
  const time = formatTime(at, timeZone);
  const isAnswered = status === "accepted" || status === "declined";
  const details = [
    contact,
    lang !== defaultLang && LANGUAGE_NAMES[lang].english,
    tableLabel && `from table ${tableLabel}`,
  ];
  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Text variant="bodyStrong">{`${time} · ${formatCount(partySize, "guest")}`}</Text>
          <Text>{name}</Text>
        </View>
        <ContactButtons reservation={reservation} />
      </View>
      <Text variant="caption" color="textMuted" selectable>
        {details.filter(Boolean).join(" · ")}
      </Text>
      {note !== "" && <Text variant="caption">“{note}”</Text>}
      {message !== "" && (
        <Text variant="caption" color="textMuted">
          Your message: {message}
        </Text>
      )}
      {(!actions || status === "cancelled") && <Badge {...STATUS_BADGES[status]} />}
      {actions && status === "new" && <TimeWarning at={at} />}
      {actions && isAnswered && !isEmailContact(contact) && (
        <Text variant="caption" color="textMuted">
          No e-mail was sent. Text or call, if nobody has yet.
        </Text>
      )}
      {actions && status !== "cancelled" && (
        <AnswerButtons reservation={reservation} actions={actions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  heading: { flexDirection: "row", alignItems: "center" },
  line: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.xs },
  fill: { flex: 1 },
  link: { paddingHorizontal: 0, marginVertical: -SPACING.sm },
});
