import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While mounted, Android's back button calls this and goes no further. */
export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
