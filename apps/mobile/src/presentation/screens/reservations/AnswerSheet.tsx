import { LANGUAGE_NAMES, type Reservation, reservationAnswerSchema } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useCurrentVenue } from "@/application/session";
import { BottomSheet, Button, Notice, Text, TextField } from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { callGuest, textGuest } from "./contact.links";
import { describeVisit } from "./reservation.text";
import type { AnswerFlow } from "./useAnswerFlow";

const messageSchema = reservationAnswerSchema.pick({ message: true });

interface AnswerSheetProps {
  flow: AnswerFlow;
  step: "decline" | "notify";
  reservation: Reservation;
}

/** One sheet has both steps, because iOS cannot open a sheet while another closes. */
export function AnswerSheet({ flow, step, reservation }: AnswerSheetProps): ReactElement {
  const venue = useCurrentVenue();
  const { name, status, lang } = reservation;
  const { isOpen, close } = flow.sheet;
  // The form outlives the open sheet, so closing it by accident keeps the typed message.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: { message: "" },
  });
  const declining = useAsyncAction(
    handleSubmit(({ message }) => flow.declineReservation(reservation, message)),
  );
  const visit = <Text color="textMuted">{describeVisit(reservation, venue.timeZone)}</Text>;

  if (step === "notify") {
    return (
      <BottomSheet
        title={`${name} has not been told`}
        isOpen={isOpen}
        onClose={close}
        footer={
          <>
            <Button
              label="Send a text message"
              icon="chatbubble-outline"
              onPress={() => textGuest(reservation, venue).then(close)}
            />
            <Button
              label="Call"
              icon="call-outline"
              variant="secondary"
              onPress={() => callGuest(reservation).then(close)}
            />
          </>
        }
      >
        {visit}
        <Notice
          tone="warning"
          message={`You ${status} this request, but the guest left no e-mail address. Tell them by text message or call.`}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={`Decline ${name}?`}
      isOpen={isOpen}
      onClose={close}
      footer={
        <>
          {declining.errorMessage !== null && (
            <Notice tone="danger" message={declining.errorMessage} />
          )}
          <Button
            label="Decline request"
            variant="danger"
            isLoading={declining.isPending}
            onPress={() => declining.run()}
          />
        </>
      }
    >
      {visit}
      <TextField
        control={control}
        name="message"
        label="Message (optional)"
        hint={`Offer another time, for example. The guest reads ${LANGUAGE_NAMES[lang].english}.`}
        multiline
      />
    </BottomSheet>
  );
}
