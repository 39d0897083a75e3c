import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Plus from "lucide-react-native/icons/plus";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useEffect, useState } from "react";
import { PatternRow } from "../../components/patterns/PatternRow";
import { usePatternGroups } from "../../components/patterns/usePatternGroups";
import { Controls, TabScreen } from "../../components/Screen";
import { Button, IconButton } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { List } from "../../components/ui/List";
import { Segmented } from "../../components/ui/Segmented";
import { usePatternPreview } from "../../hooks/usePatternPreview";
import { useFreePatternName } from "../../hooks/usePatterns";
import { useSilenceOnLeaving } from "../../hooks/useSilenceOnLeaving";
import { useSong, useStores } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { blankPattern } from "../../lib/rhythm/editPattern";
import { type Pattern, samePattern } from "../../lib/rhythm/pattern";
import { choosePattern } from "../../lib/song/songPatterns";
import { layout } from "../../themes/layout";
import { PatternMenu } from "./PatternMenu";

const SHELVES = ["all", "mine"] as const;

export function PatternsScreen(): ReactNode {
  const { t, patternName } = useWords();
  const { navigate } = useNavigation();
  const { library, services } = useStores();
  const { activePattern, meter } = useSong("activePattern", "meter");
  const freeName = useFreePatternName();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>("all");
  const [menuFor, setMenuFor] = useState<Pattern | null>(null);
  const [previewed, setPreviewed] = useState<Pattern | null>(null);
  const groups = usePatternGroups().filter(({ genre }) => shelf === "all" || genre === null);
  usePatternPreview(previewed, undefined, () => setPreviewed(null));
  useSilenceOnLeaving();

  // A new pattern would be out of sight under all the presets.
  useEffect(
    () =>
      library.subscribe(
        (now, before) => now.patterns.length > before.patterns.length && setShelf("mine"),
      ),
    [library],
  );

  const create = (): void =>
    navigate("PatternEditor", {
      pattern: blankPattern(services.stamp().id, freeName(t("patterns.untitled")), meter),
    });

  return (
    <TabScreen
      title={t("patterns.title")}
      controls={
        <Controls>
          <Segmented
            label={t("search.filter.label")}
            options={SHELVES}
            value={shelf}
            onChange={setShelf}
            labelOf={(option) => t(`patterns.shelf.${option}`)}
            testID="shelf"
          />
          <Button
            icon={Plus}
            label={t("patterns.new")}
            look="solid"
            testID="new-pattern"
            onPress={create}
            style={layout.trailing}
          />
        </Controls>
      }
    >
      {groups.length === 0 ? (
        <EmptyState
          icon={UserRound}
          title={t("patterns.empty.title")}
          message={t("patterns.empty.message")}
        />
      ) : (
        <List
          sections={groups}
          topic={shelf}
          renderItem={(pattern) => (
            <PatternRow
              pattern={pattern}
              selected={samePattern(pattern, activePattern)}
              previewing={pattern === previewed}
              onPreview={setPreviewed}
              onPress={() => library.editSong((song) => choosePattern(song, pattern))}
            >
              <IconButton
                icon={Ellipsis}
                label={t("common.optionsFor", { name: patternName(pattern) })}
                look="bare"
                testID="pattern-menu"
                onPress={() => {
                  setPreviewed(null);
                  setMenuFor(pattern);
                }}
              />
            </PatternRow>
          )}
        />
      )}
      {menuFor && <PatternMenu pattern={menuFor} onClose={() => setMenuFor(null)} />}
    </TabScreen>
  );
}
