import type { TFunction } from "i18next";
import { LIMITS } from "../lib/limits";
import type { Setup } from "../lib/music/instrument";
import type { Key } from "../lib/music/key";
import { tonicName } from "../lib/music/spelling";
import type { FretsProblem } from "../lib/music/typed/readFrets";
import type { Pattern } from "../lib/rhythm/pattern";
import { variantOf } from "../lib/rhythm/variant";
import type { Song } from "../lib/song/song";
import { nameProblem } from "../lib/text";

export interface Words {
  readonly t: TFunction;
  keyName(key: Key): string;
  capoName(capo: number): string;
  setupName(setup: Setup): string;
  patternName(pattern: Pattern): string;
  /** A pattern's name in two short parts, for a capsule. */
  patternLabel(pattern: Pattern): { label: string; detail?: string };
  /** Why this cannot be a name, or null if it can. */
  nameError(text: string): string | null;
  fretsError(problem: FretsProblem): string;
  usedIn(songs: readonly Song[]): string;
}

const SONGS_NAMED = 3;

export function wordsIn(t: TFunction): Words {
  const capoName = (capo: number): string =>
    capo === 0 ? t("setup.noCapo") : t("setup.capoAt", { capo });
  return {
    t,
    capoName,
    keyName(key) {
      // To a German, "B-Dur" is B flat major.
      const tonic = tonicName(key) === "B" ? t("key.naturalB") : tonicName(key);
      return t(`key.name.${key.mode}`, { tonic });
    },
    setupName: ({ instrument, capo }) =>
      t("setup.name", { instrument: t(`instrument.${instrument}`), capo: capoName(capo) }),

    patternName(pattern) {
      const variant = variantOf(pattern);
      if (!variant || !pattern.genre) return pattern.name;
      return t(`variant.${variant}`, { genre: t(`genre.${pattern.genre}`) });
    },
    patternLabel(pattern) {
      const variant = variantOf(pattern);
      if (!variant || !pattern.genre) return { label: pattern.name };
      const label = t(`genre.${pattern.genre}`);
      return variant === "basic" ? { label } : { label, detail: t(`variantShort.${variant}`) };
    },

    nameError(text) {
      const problem = nameProblem(text);
      return problem && t(`name.${problem}`, { max: LIMITS.nameLength });
    },
    fretsError(problem) {
      if (problem.cause === "count") return t("frets.count", { found: problem.count });
      return problem.cause === "range"
        ? t("frets.range", { fret: problem.fret })
        : t("frets.sign", { sign: problem.sign });
    },
    usedIn(songs) {
      if (songs.length === 0) return t("usage.none");
      const names = songs
        .slice(0, SONGS_NAMED)
        .map(({ name }) => name)
        .join(t("usage.separator"));
      const more = songs.length - SONGS_NAMED;
      return more > 0 ? t("usage.many", { names, more }) : t("usage.few", { names });
    },
  };
}
