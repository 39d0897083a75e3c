import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { Notice } from "../../components/ui/Notice";
import { useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { HAND_SPAN, sameFrets, spanOf } from "../../lib/music/frets";
import type { ShapeDraft } from "./useShapeDraft";

/** Worth knowing before saving, and never a reason to refuse. */
export function Remarks({ draft }: { readonly draft: ShapeDraft }): ReactNode {
  const { t } = useWords();
  const { library } = useStores();
  const [others] = useState(() =>
    library.getState().shapes.filter((shape) => shape !== draft.original),
  );
  const frets = draft.frets.value;
  const twin = others.find(
    (shape) => shape.instrument === draft.instrument && sameFrets(shape.frets, frets),
  );
  return (
    <>
      {twin && (
        <Notice
          icon={Info}
          text={t("shape.duplicate", { name: twin.name })}
          testID="shape-remark"
        />
      )}
      {spanOf(frets) > HAND_SPAN && (
        <Notice
          icon={Info}
          text={t("shape.stretch", { frets: spanOf(frets) })}
          testID="shape-remark"
        />
      )}
    </>
  );
}
