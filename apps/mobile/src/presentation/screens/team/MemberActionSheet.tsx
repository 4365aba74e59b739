import { ROLE_DESCRIPTIONS, ROLE_NAMES, ROLES, type Member, type Role } from "@cloche/domain";
import type { ReactElement } from "react";
import { selectUser } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import {
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useResendInvitationMutation,
} from "@/application/team";
import { ActionSheet, confirmAction, SelectSheet, useToast } from "@/presentation/components";
import type { SheetAction, SheetProps } from "@/presentation/components";
import { useDisclosure, useErrorToast } from "@/presentation/hooks";
import { getMemberName, OWNER_WARNING } from "./member.text";

const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_NAMES[role],
  subtitle: ROLE_DESCRIPTIONS[role],
}));

interface MemberActionSheetProps extends SheetProps {
  member: Member;
}

function confirmRoleChange(name: string, role: Role, isSelf: boolean): Promise<boolean> {
  if (role === "owner") {
    return confirmAction({
      title: `Make ${name} an owner?`,
      message: OWNER_WARNING,
      confirmLabel: "Make owner",
    });
  }
  if (!isSelf) return Promise.resolve(true);
  return confirmAction({
    title: "Stop being an owner?",
    message: "Only another owner can give the role back to you.",
    confirmLabel: "Change my role",
    isDestructive: true,
  });
}

export function MemberActionSheet({ member, ...sheetProps }: MemberActionSheetProps): ReactElement {
  const showToast = useToast();
  const showError = useErrorToast();
  const roleSheet = useDisclosure();
  const isSelf = useAppSelector(selectUser)?.id === member.userId;
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const name = getMemberName(member);
  const isInvited = member.status === "invited";
  const params = { id: member.id };

  function reportResult(request: Promise<unknown>, successMessage: string): Promise<void> {
    return request.then(() => showToast(successMessage), showError);
  }

  async function selectRole(role: Role): Promise<void> {
    if (role === member.role || !(await confirmRoleChange(name, role, isSelf))) return;
    await reportResult(changeRole({ params, body: { role } }).unwrap(), "Role changed");
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isInvited ? `Revoke the invitation to ${name}?` : `Remove ${name}?`,
      message: isInvited ? undefined : "Access to this venue ends at once, on every phone.",
      confirmLabel: isInvited ? "Revoke" : "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const successMessage = isInvited ? "Invitation revoked" : `${name} was removed`;
    await reportResult(removeMember({ params }).unwrap(), successMessage);
  }

  const actions: SheetAction[] = [
    { label: "Change role", icon: "key-outline", onPress: roleSheet.open },
    {
      label: isInvited ? "Revoke invitation" : "Remove from team",
      icon: "person-remove-outline",
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
  if (isInvited) {
    actions.unshift({
      label: "Resend invitation",
      icon: "mail-outline",
      onPress: () => reportResult(resendInvitation({ params }).unwrap(), "Invitation sent again"),
    });
  }

  return (
    <>
      <ActionSheet title={name} actions={actions} {...sheetProps} />
      <SelectSheet
        title={`Role of ${name}`}
        isOpen={roleSheet.isOpen}
        onClose={roleSheet.close}
        options={ROLE_OPTIONS}
        value={member.role}
        onSelect={selectRole}
      />
    </>
  );
}
