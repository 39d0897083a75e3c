import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { ShapeRow } from "../../components/ShapeRow";
import { IconButton } from "../../components/ui/Button";
import { tell } from "../../components/ui/overlays";
import { useLibrary, useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { isUserShape, type Shape, type UserShape } from "../../lib/music/shape";
import { shapeTitle } from "../../lib/music/spelling";
import { openSong } from "../../lib/song/library";
import { addShape, isOnPalette } from "../../lib/song/palette";
import { songsUsingShape } from "../../lib/song/userShapes";

interface Props {
  readonly shape: Shape;
  readonly showUsage: boolean;
  readonly onMenu: (shape: UserShape) => void;
}

export const Result = memo(function Result({ shape, showUsage, onMenu }: Props): ReactNode {
  const { t, usedIn } = useWords();
  const { library } = useStores();
  const { key, setup } = useSong("key", "setup");
  const placed = useLibrary((state) => isOnPalette(openSong(state), shape));
  const usage = useLibrary((state) =>
    showUsage && isUserShape(shape) ? usedIn(songsUsingShape(state, shape.id)) : undefined,
  );
  const name = shapeTitle(shape, setup, key);
  const label = t(placed ? "search.placed" : "search.add", { name });

  return (
    <ShapeRow
      shape={shape}
      footnote={usage}
      actions={
        <View>
          <IconButton
            icon={placed ? Check : Plus}
            label={label}
            look={placed ? "soft" : "solid"}
            testID="result-add"
            onPress={() =>
              placed ? tell({ text: label }) : library.editSong((song) => addShape(song, shape))
            }
          />
          {isUserShape(shape) && (
            <IconButton
              icon={Ellipsis}
              label={t("common.optionsFor", { name })}
              look="bare"
              testID="result-menu"
              onPress={() => onMenu(shape)}
            />
          )}
        </View>
      }
    />
  );
});
