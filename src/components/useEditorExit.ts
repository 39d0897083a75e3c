import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWords } from "../hooks/useWords";
import { ask } from "./ui/overlays";

export interface EditorExit {
  /** The editor takes no input meanwhile. */
  readonly saving: boolean;
  /** Leaves if the save works, and otherwise stays with everything as it was. */
  saveAndLeave(save: () => Promise<boolean>): Promise<void>;
}

/** The two ways out of an editor: by saving, or by agreeing to lose what is unsaved. */
export function useEditorExit(unsaved: boolean): EditorExit {
  const { t } = useWords();
  const { dispatch, goBack } = useNavigation();
  const [stage, setStage] = useState<"editing" | "saving" | "saved">("editing");

  usePreventRemove(stage === "editing" ? unsaved : stage === "saving", ({ data }) => {
    if (stage !== "editing") return;
    ask({
      title: t("discard.title"),
      message: t("discard.message"),
      choices: [
        { label: t("discard.confirm"), look: "warning", onPress: () => dispatch(data.action) },
      ],
    });
  });
  useEffect(() => {
    if (stage === "saved") goBack();
  }, [stage, goBack]);

  return {
    saving: stage !== "editing",
    async saveAndLeave(save) {
      setStage("saving");
      setStage((await save()) ? "saved" : "editing");
    },
  };
}
