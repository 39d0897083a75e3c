import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useWords } from "../../hooks/useWords";
import type { StorageProblem } from "../../services/repository";

export type Problem = StorageProblem | "crashed";

/** Fills the window when the app cannot go on. It never offers to erase anything. */
export function Trouble({
  problem,
  onRetry,
}: {
  readonly problem: Problem;
  readonly onRetry: () => void;
}): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`trouble.${problem}.title`)}
      message={t(`trouble.${problem}.message`)}
    >
      <Button label={t("common.retry")} look="solid" testID="retry" onPress={onRetry} />
    </EmptyState>
  );
}
