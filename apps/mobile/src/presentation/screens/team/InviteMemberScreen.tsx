import {
  newMemberSchema,
  ROLE_DESCRIPTIONS,
  ROLE_NAMES,
  ROLES,
  type NewMember,
} from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { useInviteMemberMutation } from "@/application/team";
import {
  ConnectionNotice,
  EmailField,
  FormContainer,
  Notice,
  RadioRow,
  SectionHeader,
  useToast,
} from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import { OWNER_WARNING } from "./member.text";

export function InviteMemberScreen(): ReactElement {
  const showToast = useToast();
  const [inviteMember] = useInviteMemberMutation();
  const { control, handleSubmit, formState } = useForm<NewMember>({
    resolver: zodResolver(newMemberSchema),
    defaultValues: { email: "", role: "staff" },
  });
  const { field: roleField } = useController({ control, name: "role" });
  const { closeScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function sendInvitation(body: NewMember): Promise<void> {
    await inviteMember({ body }).unwrap();
    closeScreen();
    showToast(`Invitation sent to ${body.email}`);
  }

  return (
    <FormContainer submitLabel="Send invitation" onSubmit={handleSubmit(sendInvitation)}>
      <ConnectionNotice subject="Inviting" />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        hint="The invitation works only for this address"
        autoComplete="off"
        autoFocus
      />
      <View>
        <SectionHeader title="Role" />
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={ROLE_NAMES[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isSelected={roleField.value === role}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </View>
      {roleField.value === "owner" && <Notice tone="warning" message={OWNER_WARNING} />}
    </FormContainer>
  );
}
