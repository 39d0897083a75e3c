import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Hand from "lucide-react-native/icons/hand";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import type { Glyph } from "../../components/ui/Icon";
import type { Stroke } from "../../lib/rhythm/pattern";

export const STROKE_ICONS: Record<Stroke, Glyph> = {
  down: ArrowDown,
  up: ArrowUp,
  repique: ChevronsUpDown,
  chasquido: X,
  golpe: CircleDot,
  tapa: Hand,
  rest: Minus,
};
