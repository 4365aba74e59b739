export { acceptInvitation, createVenue, deleteVenue, leaveVenue } from "./membership.thunks";
export {
  useChangeRoleMutation,
  useDeclineInvitationMutation,
  useInviteMemberMutation,
  useListInvitationsQuery,
  useListMembersQuery,
  useRemoveMemberMutation,
  useResendInvitationMutation,
} from "./team.queries";
