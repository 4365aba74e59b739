import { invitationApi, teamApi, type Invitation } from "@cloche/domain";
import { createQueryFn, serverApi, toQueryResult } from "@/application/api";
import type { ThunkContext } from "@/application/store/store.types";

const teamQueries = serverApi
  .enhanceEndpoints({ addTagTypes: ["Member", "Invitation"] })
  .injectEndpoints({
    endpoints: (build) => ({
      listMembers: build.query({
        queryFn: createQueryFn(teamApi.listMembers),
        providesTags: ["Member"],
      }),
      inviteMember: build.mutation({
        queryFn: createQueryFn(teamApi.inviteMember),
        invalidatesTags: ["Member"],
      }),
      resendInvitation: build.mutation({
        queryFn: createQueryFn(teamApi.resendInvitation),
        invalidatesTags: ["Member"],
      }),
      changeRole: build.mutation({
        queryFn: createQueryFn(teamApi.changeRole),
        invalidatesTags: ["Member"],
      }),
      removeMember: build.mutation({
        queryFn: createQueryFn(teamApi.removeMember),
        invalidatesTags: ["Member"],
      }),
      listInvitations: build.query<Invitation[], void>({
        queryFn: (_input, { extra }) =>
          toQueryResult((extra as ThunkContext).accounts.listInvitations()),
        providesTags: ["Invitation"],
      }),
      declineInvitation: build.mutation({
        queryFn: createQueryFn(invitationApi.declineInvitation),
        invalidatesTags: ["Invitation"],
      }),
    }),
  });

export const {
  useChangeRoleMutation,
  useDeclineInvitationMutation,
  useInviteMemberMutation,
  useListInvitationsQuery,
  useListMembersQuery,
  useRemoveMemberMutation,
  useResendInvitationMutation,
} = teamQueries;
