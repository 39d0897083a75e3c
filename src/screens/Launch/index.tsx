import { getLocales } from "expo-localization";
import { type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator } from "react-native";
import { tell } from "../../components/ui/overlays";
import { StoresContext } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { i18n, speak } from "../../locales/i18n";
import { StorageError } from "../../services/repository";
import type { Services } from "../../services/services";
import type { EditProblem } from "../../stores/libraryStore";
import { openStores, type Stores } from "../../stores/stores";
import { layout } from "../../themes/layout";
import { useColors } from "../../themes/theme";
import { useAppFonts } from "../../themes/useAppFonts";
import { type Problem, Trouble } from "./Trouble";

function report(problem: EditProblem): void {
  const limits = { cards: LIMITS.cards, slots: LIMITS.focusSlots, bars: LIMITS.bars.max };
  tell({ text: i18n.t(`problem.${problem}`, limits), warning: true });
}

async function launch(services: Services): Promise<Stores | Problem> {
  speak("system", getLocales());
  try {
    const stores = await openStores(services, i18n.t("songs.untitled"), report);
    speak(stores.library.getState().settings.locale, getLocales());
    services.files.clearExports();
    return stores;
  } catch (error) {
    return error instanceof StorageError ? error.problem : "crashed";
  }
}

/** Shows its children once the library is open and the fonts are in, or says why it cannot. */
export function Launch({
  services,
  children,
}: {
  readonly services: Services;
  readonly children: ReactNode;
}): ReactNode {
  const { t } = useWords();
  const { muted } = useColors();
  const fontsSettled = useAppFonts();
  const [outcome, setOutcome] = useState<Stores | Problem | null>(null);
  useEffect(() => {
    if (outcome === null) void launch(services).then(setOutcome);
  }, [services, outcome]);

  if (outcome === null || !fontsSettled)
    return <ActivityIndicator aria-label={t("common.loading")} color={muted} style={layout.fill} />;
  if (typeof outcome === "string")
    return <Trouble problem={outcome} onRetry={() => setOutcome(null)} />;
  return (
    <ErrorBoundary
      onError={outcome.player.stop}
      fallbackRender={({ resetErrorBoundary }) => (
        <Trouble problem="crashed" onRetry={resetErrorBoundary} />
      )}
    >
      <StoresContext value={outcome}>{children}</StoresContext>
    </ErrorBoundary>
  );
}
