import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { FONTS } from "./tokens";

/** Whether text can be drawn: the fonts have loaded, or have failed and the system's will do. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.medium]: Inter_500Medium,
    [FONTS.semibold]: Inter_600SemiBold,
    [FONTS.bold]: Inter_700Bold,
  });
  return loaded || error !== null;
}
