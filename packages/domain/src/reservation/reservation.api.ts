import { z } from "zod";
import { defineEndpoint } from "../api/endpoint";
import { idParamsSchema, idSchema } from "../common/scalar.schema";
import {
  RESERVATION_LISTS,
  reservationAnswerSchema,
  reservationPageSchema,
  reservationRequestSchema,
  reservationSchema,
  reservationSummarySchema,
} from "./reservation.entity";

export const reservationApi = {
  requestReservation: defineEndpoint({
    method: "POST",
    path: "/reservations",
    summary: "Request a table as a guest, and get the private link to its status",
    access: "public",
    body: reservationRequestSchema,
    response: reservationSchema.pick({ statusUrl: true }),
  }),
  listReservations: defineEndpoint({
    method: "GET",
    path: "/reservations",
    summary: "Get one page of a list of reservations, from the time nearest to today",
    access: "reservations:manage",
    query: z.object({
      list: z.enum(RESERVATION_LISTS).default("new"),
      /** The last reservation of the previous page. */
      afterReservationId: idSchema.optional(),
    }),
    response: reservationPageSchema,
  }),
  getSummary: defineEndpoint({
    method: "GET",
    path: "/reservations/summary",
    summary: "Get the count of pending requests and the latest one",
    access: "reservations:manage",
    response: reservationSummarySchema,
  }),
  answerReservation: defineEndpoint({
    method: "PUT",
    path: "/reservations/:id/answer",
    summary: "Accept or decline a request, and mail the guest",
    access: "reservations:manage",
    params: idParamsSchema,
    body: reservationAnswerSchema,
    response: reservationSchema,
  }),
};
