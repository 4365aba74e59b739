import { isEmailContact, type Reservation, type ReservationAnswer } from "@cloche/domain";
import { useAnswerReservationMutation } from "@/application/reservations";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { useToast } from "@/presentation/components";
import {
  useAsyncAction,
  useErrorToast,
  useSheetTarget,
  type SheetTarget,
} from "@/presentation/hooks";

export interface AnswerActions {
  /** Reports its own failure. */
  acceptReservation: (reservation: Reservation) => Promise<void>;
  startDeclining: (reservation: Reservation) => void;
  /** The reservation whose answer is being sent. */
  pendingId: string | undefined;
  isDisabled: boolean;
}

export interface AnswerFlow {
  actions: AnswerActions;
  /** `decline` asks for a message; `notify` follows an answer to a guest who gets no mail. */
  sheet: SheetTarget<{ step: "decline" | "notify"; reservation: Reservation }>;
  declineReservation: (reservation: Reservation, message: string) => Promise<void>;
}

export function useAnswerFlow(): AnswerFlow {
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useAppSelector(selectIsOnline);
  const sheet: AnswerFlow["sheet"] = useSheetTarget();
  const [answerReservation, { isLoading, originalArgs }] = useAnswerReservationMutation();

  async function sendAnswer(
    { id, status: expectedStatus }: Reservation,
    status: ReservationAnswer["status"],
    message = "",
  ): Promise<void> {
    const body = { status, message, expectedStatus };
    const reservation = await answerReservation({ params: { id }, body }).unwrap();
    if (!isEmailContact(reservation.contact)) {
      sheet.open({ step: "notify", reservation });
      return;
    }
    sheet.close();
    showToast(`Request ${status}. ${reservation.name} gets an e-mail.`);
  }

  const acceptance = useAsyncAction((reservation: Reservation) =>
    sendAnswer(reservation, "accepted").catch(showError),
  );

  return {
    sheet,
    declineReservation: (reservation, message) => sendAnswer(reservation, "declined", message),
    actions: {
      acceptReservation: acceptance.run,
      startDeclining: (reservation) => sheet.open({ step: "decline", reservation }),
      pendingId: isLoading ? originalArgs?.params.id : undefined,
      isDisabled: isLoading || !isOnline,
    },
  };
}
