import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import UserRound from "lucide-react-native/icons/user-round";
import { memo, type ReactNode, useState } from "react";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { List } from "../../components/ui/List";
import { useWords } from "../../hooks/useWords";
import type { UserShape } from "../../lib/music/shape";
import { readFrets } from "../../lib/music/typed/readFrets";
import type { Routes } from "../../routes";
import { ReadingLine } from "./ReadingLine";
import { Result } from "./Result";
import { ShapeMenu } from "./ShapeMenu";
import { type Filter, useSections } from "./useSections";

/** A new shape starts from the query's frets, if it was frets. */
export function startFrom(query: string): Routes["ShapeEditor"] {
  const reading = readFrets(query);
  return "frets" in reading ? reading : {};
}

interface Props {
  readonly query: string;
  readonly filter: Filter;
}

export const Results = memo(function Results({ query, filter }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { reading, sections } = useSections(query, filter);
  const [menuFor, setMenuFor] = useState<UserShape | null>(null);
  const nothing = query === "" ? "noShapes" : "noResult";

  return (
    <>
      {reading && <ReadingLine reading={reading} />}
      {sections.some(({ items, intro }) => intro ?? items.length > 0) ? (
        <List
          sections={sections}
          topic={`${filter} ${query}`}
          renderItem={(shape) => (
            <Result shape={shape} showUsage={filter === "mine"} onMenu={setMenuFor} />
          )}
        />
      ) : (
        <EmptyState
          icon={query === "" ? UserRound : SearchX}
          title={t(`search.${nothing}.title`)}
          message={t(`search.${nothing}.message`)}
        >
          <Button
            icon={Plus}
            label={t("shape.new")}
            testID="empty-new-shape"
            onPress={() => navigate("ShapeEditor", reading ? startFrom(query) : { name: query })}
          />
        </EmptyState>
      )}
      {menuFor && <ShapeMenu shape={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
});
