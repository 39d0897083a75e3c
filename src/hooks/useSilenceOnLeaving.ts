import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStores } from "./useStores";

/** Nothing goes on playing once the screen that can stop it is out of sight. */
export function useSilenceOnLeaving(): void {
  const { player } = useStores();
  useFocusEffect(useCallback(() => player.stop, [player]));
}
