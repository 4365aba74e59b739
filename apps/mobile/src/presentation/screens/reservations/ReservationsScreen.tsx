import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { selectPendingReservationCount } from "@/application/reservations";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { saveVenue } from "@/application/venue";
import { SPACING } from "@/config/theme";
import { ConnectionNotice, Notice, ScreenContainer, TabBar } from "@/presentation/components";
import { useDispatchWithToast, usePermission } from "@/presentation/hooks";
import type { DrawerParams } from "@/presentation/navigation/routes";
import { AnswerSheet } from "./AnswerSheet";
import { ReservationList } from "./ReservationList";
import { useAnswerFlow } from "./useAnswerFlow";

function DisabledNotice(): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const canEditVenue = usePermission("venue:write");
  const action = {
    label: "Switch on",
    onPress: () => dispatchWithToast(saveVenue({ acceptsReservations: true })),
  };
  return (
    <Notice
      message="Reservations are switched off, so guests can't send requests."
      action={canEditVenue ? action : undefined}
      style={styles.notice}
    />
  );
}

export function ReservationsScreen(): ReactElement {
  const { acceptsReservations } = useCurrentVenue();
  const pendingCount = useAppSelector(selectPendingReservationCount);
  const navigation = useNavigation<NavigationProp<DrawerParams, "Reservations">>();
  const list = useRoute<RouteProp<DrawerParams, "Reservations">>().params?.list ?? "new";
  const flow = useAnswerFlow();
  const { target } = flow.sheet;
  return (
    <ScreenContainer layout="fill">
      <TabBar
        tabs={[
          { value: "new", label: "New", count: pendingCount },
          { value: "accepted", label: "Accepted" },
          { value: "declined", label: "Declined" },
          { value: "past", label: "Past" },
        ]}
        value={list}
        onChange={(value) => navigation.setParams({ list: value })}
      />
      <ConnectionNotice subject="Answering a request" />
      {!acceptsReservations && <DisabledNotice />}
      <ReservationList key={list} list={list} actions={flow.actions} />
      {target && <AnswerSheet key={target.reservation.id} flow={flow} {...target} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginTop: SPACING.md },
});
