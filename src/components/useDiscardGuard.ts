import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useWords } from "../hooks/useWords";
import { ask } from "./ui/overlays";

/** Asks before an editor with unsaved changes closes. Returns the way out for after a save. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useWords();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) return leave();
    ask({
      title: t("discard.title"),
      message: t("discard.message"),
      choices: [{ label: t("discard.confirm"), look: "warning", onPress: leave }],
    });
  });
  return () => {
    if (saved.current) return;
    saved.current = true;
    navigation.goBack();
  };
}
