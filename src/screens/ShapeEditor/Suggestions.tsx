import type { ReactNode } from "react";
import { View } from "react-native";
import { Panel, Row } from "../../components/ui/Row";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Text } from "../../components/ui/Text";
import { useSong } from "../../hooks/useStores";
import { useWords } from "../../hooks/useWords";
import { type Chord, sameChord, transposeChord } from "../../lib/music/chord";
import { degreeOf } from "../../lib/music/degree";
import { MOST_NAMES, type NearMiss, nearestChords } from "../../lib/music/naming";
import { chordName, chordNotes, noteName, spellNotes } from "../../lib/music/spelling";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS } from "../../themes/tokens";
import type { ShapeDraft } from "./useShapeDraft";

const NEAREST_SHOWN = 3;

interface SummaryProps {
  readonly chord: Chord;
  readonly draft: ShapeDraft;
  readonly detail: string;
  readonly testID: string;
}

/** A chord's name and its tones, with those that the grip leaves out drawn faint. */
function Summary({ chord, draft, detail, testID }: SummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={layout.fill}>
        <Text variant="heading" testID={testID}>
          {chordName(chord, draft.gripKey)}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.tones}>
        {chordNotes(chord, draft.gripKey).map(({ pitch, name }, index) => {
          const sounded = (draft.notes & (1 << pitch)) !== 0;
          return (
            <View key={index} style={[layout.center, styles.tone, sounded && styles.sounded]}>
              <Text variant="badge" tone={sounded ? "page" : "muted"}>
                {name}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

function Nearest({ draft }: { readonly draft: ShapeDraft }): ReactNode {
  const { t } = useWords();
  const { notes, gripKey } = draft;
  function difference({ chord, missing, extra }: NearMiss): string {
    const wanted = missing === null ? null : spellNotes(1 << missing, chord, gripKey);
    const unwanted = extra === null ? null : noteName(extra, gripKey);
    if (wanted && unwanted) return t("shape.near.swap", { wanted, unwanted });
    return wanted ? t("shape.near.add", { wanted }) : t("shape.near.drop", { unwanted });
  }
  return (
    <>
      <Text tone="muted" testID="no-name">
        {t(notes === 0 ? "shape.allMuted" : "shape.noName")}
      </Text>
      {nearestChords(notes, gripKey)
        .slice(0, NEAREST_SHOWN)
        .map((miss, rank) => (
          <Panel key={rank} testID="nearest" style={layout.row}>
            <Summary
              chord={miss.chord}
              draft={draft}
              detail={difference(miss)}
              testID="nearest-name"
            />
          </Panel>
        ))}
    </>
  );
}

export function Suggestions({ draft }: { readonly draft: ShapeDraft }): ReactNode {
  const { t, keyName } = useWords();
  const { key, setup } = useSong("key", "setup");
  return (
    <>
      <SectionLabel>
        {t("shape.names", { instrument: t(`instrument.${draft.instrument}`) })}
      </SectionLabel>
      {draft.names.length === 0 && <Nearest draft={draft} />}
      {draft.names.slice(0, MOST_NAMES).map(({ chord, omitted }, rank) => {
        const sounding = transposeChord(chord, setup.capo);
        const chosen = sameChord(chord, draft.chord);
        const facts = [
          t(`shape.omitted.${omitted}`),
          setup.capo > 0 &&
            t("shape.soundsAt", { chord: chordName(sounding, key), capo: setup.capo }),
          t("shape.degree", { degree: degreeOf(sounding, key).label, key: keyName(key) }),
        ];
        return (
          <Row
            key={rank}
            role="radio"
            aria-checked={chosen}
            selected={chosen}
            testID="suggestion"
            onPress={() => draft.pick(chord)}
          >
            <Summary
              chord={chord}
              draft={draft}
              detail={facts.filter(Boolean).join(" · ")}
              testID="suggestion-name"
            />
          </Row>
        );
      })}
    </>
  );
}

const useStyles = themed((colors) => ({
  tones: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 3,
    maxWidth: "56%",
  },
  tone: { minWidth: 26, minHeight: 26, borderRadius: RADIUS.capsule, backgroundColor: colors.fill },
  sounded: { backgroundColor: colors.text },
}));
