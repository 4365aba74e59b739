import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { confirmDiscard } from "@/presentation/components/feedback/confirmAction";

export interface UnsavedChangesGuard {
  /** Leaves without the question, once the form is saved. `action` defaults to going back. */
  closeScreen: (action?: NavigationAction) => void;
}

/** Asks before the back button, the back gesture or Android's back key discards a form. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const closeScreen = useCallback(
    (action: NavigationAction = CommonActions.goBack()) => {
      isClosingRef.current = true;
      navigation.dispatch(action);
    },
    [navigation],
  );

  return { closeScreen };
}
