import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import { tidyName } from "../lib/text";
import type { Words } from "../locales/words";
import type { MenuItem } from "./ui/MenuSheet";
import { ask, askText } from "./ui/overlays";

// The actions that songs, shapes and patterns have in common.

export function editItem(label: string, onPress: () => void): MenuItem {
  return { icon: Pencil, label, testID: "menu-edit", onPress };
}

export function duplicateItem({ t }: Words, onPress: () => void): MenuItem {
  return { icon: Copy, label: t("common.duplicate"), testID: "menu-duplicate", onPress };
}

export function renameItem(
  { t, nameError }: Words,
  name: string,
  rename: (name: string) => Promise<boolean>,
): MenuItem {
  const label = t("common.rename");
  return {
    icon: TextCursorInput,
    label,
    testID: "menu-rename",
    onPress: () =>
      askText({
        title: label,
        initial: name,
        errorOf: nameError,
        submit: (text) => rename(tidyName(text)),
      }),
  };
}

export function deleteItem(
  { t }: Words,
  name: string,
  consequence: string,
  onConfirm: () => void,
): MenuItem {
  const label = t("common.delete");
  return {
    icon: Trash,
    label,
    destructive: true,
    testID: "menu-delete",
    onPress: () =>
      ask({
        title: t("common.deleteNamed", { name }),
        message: consequence,
        choices: [{ label, look: "warning", onPress: onConfirm }],
      }),
  };
}
