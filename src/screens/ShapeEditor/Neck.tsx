import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "../../components/ui/Text";
import type { Draft } from "../../hooks/useDraft";
import { useSize } from "../../hooks/useSize";
import { useStores } from "../../hooks/useStores";
import { clamp } from "../../lib/limits";
import { cyclic, indices } from "../../lib/list";
import type { Chord } from "../../lib/music/chord";
import {
  ALL_MUTED,
  fretOf,
  type Frets,
  LAST_FRET,
  MUTED,
  stoppedFrets,
  withFret,
} from "../../lib/music/frets";
import { type Course, COURSES, openPitch, type Setup } from "../../lib/music/instrument";
import type { Key } from "../../lib/music/key";
import { PITCH_CLASSES } from "../../lib/music/pitch";
import { chordNotes, noteName } from "../../lib/music/spelling";
import { courseBit } from "../../lib/rhythm/pattern";
import { layout } from "../../themes/layout";
import { themed } from "../../themes/theme";
import { RADIUS, SPACE, TOUCH } from "../../themes/tokens";
import { NeckCell } from "./NeckCell";

interface Props {
  readonly frets: Draft<Frets>;
  readonly setup: Setup;
  /** These two decide how the notes are spelled. */
  readonly chord: Chord | null;
  readonly gripKey: Key;
}

const TOP_DOWN = [...COURSES].reverse();
const PINNED = [MUTED, 0];
const STOPPED = indices(LAST_FRET).map((index) => index + 1);
const INLAYS: Record<number, number> = { 3: 1, 5: 1, 7: 1, 10: 1, 12: 2 };
const NUMBERS_HEIGHT = 20;

/** The fretboard. It scrolls sideways past the pinned mute and open columns, and follows the grip. */
export function Neck({ frets, setup, chord, gripKey }: Props): ReactNode {
  const styles = useStyles();
  const { player } = useStores();
  const { instrument, capo } = setup;
  const { value, change } = frets;
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [view, onLayout] = useSize();

  const onFret = useCallback(
    (course: Course, fret: number) => {
      player.strum(
        { setup: { instrument, capo }, frets: withFret(ALL_MUTED, course, fret) },
        "down",
        courseBit(course),
      );
      change((grip) => withFret(grip, course, fret));
    },
    [player, instrument, capo, change],
  );

  useEffect(() => {
    const lefts = stoppedFrets(value).map((fret) => (fret - 1) * TOUCH);
    if (!view || lefts.length === 0) return;
    const showsAll = { min: Math.max(...lefts) + TOUCH - view.width, max: Math.min(...lefts) };
    // On the way back the board goes as near the nut as it can, so that fret 2 is not taken for 1.
    const from = showsAll.max + TOUCH <= scrolled.current ? 0 : scrolled.current;
    if (showsAll.min <= showsAll.max) scroller.current?.scrollTo({ x: clamp(from, showsAll) });
  }, [value, view]);

  const tones = chord ? chordNotes(chord, gripKey) : [];
  const names = PITCH_CLASSES.map(
    (pitch) => tones.find((tone) => tone.pitch === pitch)?.name ?? noteName(pitch, gripKey),
  );

  const columns = (shown: readonly number[]): ReactNode => (
    <>
      <View aria-hidden style={styles.course}>
        {shown.map((fret) => (
          <View key={fret} style={[layout.center, styles.number]}>
            <Text variant="fine" tone="muted">
              {fret === MUTED ? "" : fret}
            </Text>
            {indices(INLAYS[fret] ?? 0).map((dot) => (
              <View key={dot} style={styles.inlay} />
            ))}
          </View>
        ))}
      </View>
      {TOP_DOWN.map((course) => (
        <View key={course} style={styles.course}>
          {shown === STOPPED && <View style={styles.strings} />}
          {shown.map((fret) => (
            <NeckCell
              key={fret}
              course={course}
              fret={fret}
              note={cyclic(names, openPitch(instrument, course) + fret)}
              held={fretOf(value, course) === fret}
              onFret={onFret}
            />
          ))}
        </View>
      ))}
    </>
  );

  return (
    <View style={styles.neck}>
      <View style={styles.pinned}>{columns(PINNED)}</View>
      <View style={styles.nut} />
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.board}
      >
        {columns(STOPPED)}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  neck: { flexDirection: "row", marginLeft: -SPACE.inset, marginRight: -SPACE.gutter },
  pinned: { width: PINNED.length * TOUCH },
  nut: { width: 4, marginTop: NUMBERS_HEIGHT, backgroundColor: colors.muted },
  board: { flexDirection: "column", flexGrow: 1, paddingRight: SPACE.gutter },
  course: { flexDirection: "row", alignItems: "center" },
  strings: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.control,
  },
  number: { flexDirection: "row", flexGrow: 1, gap: 2, width: TOUCH, height: NUMBERS_HEIGHT },
  inlay: { width: 4, height: 4, borderRadius: RADIUS.capsule, backgroundColor: colors.muted },
}));
