import { PortalProvider } from "@gorhom/portal";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useLocales } from "expo-localization";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import { View } from "react-native";
import { KeepAwake } from "../components/KeepAwake";
import { DialogHost } from "../components/ui/DialogHost";
import { isCovered, useOverlays } from "../components/ui/overlays";
import { ToastHost } from "../components/ui/ToastHost";
import { useSoundLifecycle } from "../hooks/useSoundLifecycle";
import { useLibrary, usePlayer } from "../hooks/useStores";
import { speak } from "../locales/i18n";
import { layout } from "../themes/layout";
import { useColors } from "../themes/theme";
import { Navigator } from "./Navigator";

function AwakeWhilePlaying(): ReactNode {
  return usePlayer(({ activity }) => activity !== null) && <KeepAwake />;
}

/** Screen readers stay out of what a sheet or dialog covers. */
function Screens(): ReactNode {
  return (
    <View aria-hidden={useOverlays(isCovered)} collapsable={false} style={layout.fill}>
      <Navigator />
    </View>
  );
}

/** The running app: its screens, and what lies over them. */
export function Shell(): ReactNode {
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const locale = useLibrary(({ settings }) => settings.locale);
  const system = useLocales();
  useLayoutEffect(() => speak(locale, system), [locale, system]);
  useSoundLifecycle();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <PortalProvider>
        <Screens />
      </PortalProvider>
      <DialogHost />
      <ToastHost />
      <AwakeWhilePlaying />
    </NavigationContainer>
  );
}
