import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ViewportContext, viewportOf } from "./src/hooks/useViewport";
import { WordsContext } from "./src/hooks/useWords";
import { wordsIn } from "./src/locales/words";
import { Shell } from "./src/navigation/Shell";
import { Launch } from "./src/screens/Launch";
import type { Services } from "./src/services/services";
import { SchemeContext } from "./src/themes/theme";
import { COLORS } from "./src/themes/tokens";

export function App({ services }: { readonly services: Services }): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { width, height } = useWindowDimensions();
  const { narrow, short, wide } = viewportOf(width, height);
  const viewport = useMemo(() => ({ narrow, short, wide }), [narrow, short, wide]);
  const { t } = useTranslation();
  const words = useMemo(() => wordsIn(t), [t]);
  return (
    <GestureHandlerRootView
      style={{ flex: 1, overflow: "hidden", backgroundColor: COLORS[scheme].page }}
    >
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <ViewportContext value={viewport}>
            <StatusBar />
            <WordsContext value={words}>
              <Launch services={services}>
                <Shell />
              </Launch>
            </WordsContext>
          </ViewportContext>
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
