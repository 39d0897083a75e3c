import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useFrames } from "./useFrames";
import { usePlayer, useStores } from "./useStores";

/** The step or beat that is sounding, or −1. It follows the audio clock without a render. */
export function useGrooveMark(unit: "step" | "beat"): SharedValue<number> {
  const { player } = useStores();
  const mark = useSharedValue(-1);
  useFrames(
    usePlayer(({ activity }) => activity !== null),
    () => mark.set(player.groovePosition()?.[unit] ?? -1),
  );
  return mark;
}
