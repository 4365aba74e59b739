import { ROLE_NAMES, ROLES, type Member } from "@cloche/domain";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { selectUser } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { useListMembersQuery } from "@/application/team";
import {
  Avatar,
  Button,
  ChevronRow,
  ConnectionNotice,
  EmptyState,
  ErrorState,
  LoadingState,
  ScreenContainer,
  SectionHeader,
} from "@/presentation/components";
import { useRefreshControl, useSheetTarget } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { getMemberName } from "./member.text";
import { MemberActionSheet } from "./MemberActionSheet";

const POLL_INTERVAL_MS = 10_000;

interface MemberSectionProps {
  title: string;
  members: Member[];
  onSelect: (member: Member) => void;
}

function MemberSection({ title, members, onSelect }: MemberSectionProps): ReactElement | null {
  const userId = useAppSelector(selectUser)?.id;
  if (members.length === 0) return null;
  const membersByRank = ROLES.flatMap((role) => members.filter((member) => member.role === role));
  return (
    <View>
      <SectionHeader title={title} />
      {membersByRank.map((member) => {
        const name = getMemberName(member);
        const isActive = member.status === "active";
        return (
          <ChevronRow
            key={member.id}
            leading={<Avatar name={name} tone={isActive ? "accent" : "neutral"} />}
            title={member.userId === userId ? `${name} (you)` : name}
            subtitle={`${ROLE_NAMES[member.role]} · ${isActive ? member.invitedEmail : "Hasn't joined yet"}`}
            onPress={() => onSelect(member)}
          />
        );
      })}
    </View>
  );
}

function MemberList({ members }: { members: Member[] }): ReactElement {
  const sheet = useSheetTarget<Member>();
  const activeMembers = members.filter(({ status }) => status === "active");
  const invitedMembers = members.filter(({ status }) => status === "invited");
  return (
    <>
      <ConnectionNotice subject="Changing the team" />
      <MemberSection title="Members" members={activeMembers} onSelect={sheet.open} />
      <MemberSection title="Invited" members={invitedMembers} onSelect={sheet.open} />
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title="It's only you so far"
          message="Invite managers to edit the menu, and staff to mark items sold out."
        />
      )}
      {sheet.target && (
        <MemberActionSheet member={sheet.target} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}

export function TeamScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refetch } = useListMembersQuery(
    {},
    { skip: !useIsFocused(), pollingInterval: POLL_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  const refreshControl = useRefreshControl(() => refetch().unwrap());
  return (
    <ScreenContainer
      refreshControl={refreshControl}
      footer={
        <Button
          label="Invite a member"
          icon="person-add-outline"
          onPress={() => navigation.navigate("SettingsStack", { screen: "InviteMember" })}
        />
      }
    >
      {data && <MemberList members={data.members} />}
      {!data && error && (
        <ErrorState title="Couldn't load your team" error={error} onRetry={refetch} />
      )}
      {!data && !error && <LoadingState message="Loading your team" />}
    </ScreenContainer>
  );
}
