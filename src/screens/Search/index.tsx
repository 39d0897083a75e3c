import { useNavigation } from "@react-navigation/native";
import CircleX from "lucide-react-native/icons/circle-x";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StackScreen } from "../../components/Screen";
import { Button, IconButton } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Segmented } from "../../components/ui/Segmented";
import { TextField } from "../../components/ui/TextField";
import { useViewport } from "../../hooks/useViewport";
import { useWords } from "../../hooks/useWords";
import { LIMITS } from "../../lib/limits";
import { lengthOf } from "../../lib/text";
import { Results, startFrom } from "./Results";
import { type Filter, FILTERS } from "./useSections";

export function SearchScreen(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { wide, short } = useViewport();
  const inOneRow = wide || short;
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const query = text.trim();
  const tooLong = lengthOf(query) > LIMITS.queryLength;
  // The field answers each key at once, and the list follows without holding it up.
  const listed = useDeferredValue(tooLong ? null : query);

  return (
    <StackScreen
      title={t("search.title")}
      actions={
        <Button
          icon={Plus}
          label={t("shape.new")}
          look="solid"
          testID="new-shape"
          onPress={() => navigate("ShapeEditor", startFrom(listed ?? ""))}
        />
      }
      controls={
        <>
          <View style={inOneRow && styles.field}>
            <TextField
              label={t("palette.findChord")}
              placeholder={t("search.placeholder")}
              autoCapitalize="none"
              returnKeyType="search"
              value={text}
              error={tooLong ? t("search.tooLong", { max: LIMITS.queryLength }) : null}
              testID="search-input"
              onChangeText={setText}
              leading={<Icon glyph={Search} tone="muted" />}
              trailing={
                text !== "" && (
                  <IconButton
                    icon={CircleX}
                    label={t("common.clear")}
                    look="bare"
                    testID="search-clear"
                    onPress={() => setText("")}
                  />
                )
              }
            />
          </View>
          <Segmented
            fills={!inOneRow}
            label={t("search.filter.label")}
            options={FILTERS}
            value={filter}
            onChange={setFilter}
            labelOf={(option) => t(`search.filter.${option}`)}
            testID="filter"
          />
        </>
      }
    >
      {listed !== null && <Results query={listed} filter={filter} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ field: { flex: 2 } });
