import type { Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { setMenuPublished } from "@/application/menus";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import {
  BottomSheet,
  Button,
  ChevronRow,
  ConnectionNotice,
  Icon,
  ListRow,
  Notice,
  Text,
  useToast,
  type SheetProps,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatProductCount } from "@/presentation/text/count.text";
import { AgeGateNotice } from "./AgeGateNotice";
import { selectMenuReview } from "./menu-review.selectors";
import { useMenuNavigation } from "./useMenuNavigation";

interface PublishSheetProps extends SheetProps {
  menu: Menu;
}

function ReviewRows({ menu, onClose }: Omit<PublishSheetProps, "isOpen">): ReactElement {
  const { openEditor, openUndeclaredAllergens } = useMenuNavigation();
  const review = useAppSelector((state) => selectMenuReview(state, menu.id));
  return (
    <View>
      <ListRow
        leading={<Icon name="checkmark-circle-outline" color="success" />}
        title={`${formatProductCount(review.listedCount)} on the guest menu`}
      />
      {review.undeclaredCount > 0 && (
        <ChevronRow
          leading={<Icon name="warning-outline" color="warning" />}
          title={`${formatProductCount(review.undeclaredCount)} with undeclared allergens`}
          subtitle="Never shown as safe to a guest with an allergy"
          onPress={() => {
            onClose();
            openUndeclaredAllergens(menu.id);
          }}
        />
      )}
      {review.flaggedCount > 0 && (
        <ChevronRow
          leading={<Icon name="flag-outline" color="warning" />}
          title={`${formatProductCount(review.flaggedCount)} withheld for review`}
          subtitle="Off the guest menu until you confirm the price"
          onPress={() => {
            onClose();
            openEditor(menu.id, "flagged");
          }}
        />
      )}
      {review.hiddenCount > 0 && (
        <ListRow
          icon="eye-off-outline"
          title={`${formatProductCount(review.hiddenCount)} hidden`}
        />
      )}
    </View>
  );
}

function PublishButton({ menu, onClose }: Omit<PublishSheetProps, "isOpen">): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const publication = useAsyncAction(async () => {
    await dispatch(setMenuPublished(menu.id, true));
    onClose();
    showToast("Your menu is published", {
      label: "Get QR codes",
      onPress: () => navigation.navigate("Drawer", { screen: "Tables" }, { pop: true }),
    });
  });
  return (
    <>
      <ConnectionNotice subject="Publishing" />
      {isOnline && publication.errorMessage !== null && (
        <Notice tone="danger" message={publication.errorMessage} />
      )}
      <Button
        label="Publish now"
        isLoading={publication.isPending}
        disabled={!isOnline}
        onPress={publication.run}
      />
    </>
  );
}

export function PublishSheet({ menu, isOpen, onClose }: PublishSheetProps): ReactElement {
  return (
    <BottomSheet
      title={`Publish ${menu.name}`}
      isOpen={isOpen}
      onClose={onClose}
      footer={<PublishButton menu={menu} onClose={onClose} />}
    >
      <Text color="textMuted">
        Guests open it from your QR codes. Later changes go live as you save them.
      </Text>
      <ReviewRows menu={menu} onClose={onClose} />
      {menu.ageGate && <AgeGateNotice menuId={menu.id} />}
    </BottomSheet>
  );
}
