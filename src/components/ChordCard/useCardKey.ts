import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStores } from "../../hooks/useStores";
import type { Direction } from "../../lib/sound/samples";
import { isCovered, useOverlays } from "../ui/overlays";

/** Where there is a keyboard, a number key presses the card in that place. */
export function useCardKey(place: number, press: (side: Direction) => () => void): void {
  const { cardKeys } = useStores().services;
  const navigation = useNavigation();
  useEffect(() => {
    const inView = (): boolean => navigation.isFocused() && !isCovered(useOverlays.getState());
    return cardKeys?.watch(place, (side) => (inView() ? press(side) : undefined));
  }, [cardKeys, place, press, navigation]);
}
