import { type Lexicon, lexicon } from "./lexicon";
import { FLATS, NATURALS, SHARPS } from "./noteNames";

/** A scale step above the root, as in C7 or Cadd9. */
export type Figure = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 9 | 11 | 13;

const FIGURES: readonly (readonly [Figure, string])[] = [
  [1, "root fundamental fondamentale tónica grundton ルート"],
  [2, "2de 2nde two second segunda dos dois seconde deux sekunde sekund zwei ツー トゥー セカンド"],
  [3, "3era three third tercera terça terceira tierce terz スリー サード"],
  [4, "four fourth cuarta cuatro quarta quatro quarte quatre quart vier フォー フォ フォース"],
  [5, "five fifth quinta cinco quinte cinq quint fünf ファイブ ファイヴ フィフス"],
  [6, "six sixth sexta seis sixte sixième sexte sext sechs シックス シックスス シクス 六"],
  [
    7,
    `7ma 7mo seven seventh séptima séptimo siete sétima sétimo sete septième sept septime
       septim sieben セブンス セブン セヴンス セヴン 七`,
  ],
  [
    9,
    `9no nine ninth novena noveno nueve nona nove neuvième neuf none non nonen neun
       ナインス ナイン 九`,
  ],
  [
    11,
    `eleven eleventh oncena once onceava undécima onze onzième undezime undezim elf
        イレブンス イレブン イレヴンス`,
  ],
  [
    13,
    `thirteen thirteenth trecena trece treceava treze treize treizième tredezime
        tredezim dreizehn サーティーンス サーティーン サーティンス`,
  ],
];

/** Endings that make any number an ordinal: 7ª, 7ème, 7er. */
const ORDINALS = ["", ..."th nd rd a .a da ra ta tima ima na  va e te  ème ième er 度".split(" ")];

const MARKS = {
  /** Major or minor, by its case. */
  m: "m",
  minor: "mi min minor men menor mineur mineure minore moll mol マイナー マイナ モール 短",
  major: "major メジャー メジャ メージャー メイジャー 長",
  /** Follows its noun, so before a figure it may describe the root's triad. */
  mayor: "may mayor mai maior majeur majeure maggiore",
  /** Says that the seventh is major, as its full form need not. */
  maj: "maj ma",
  /** Short for "major", or German's m before its j7. */
  mj: "mj",
  /** Says only that the third is major. */
  dur: "dur ドゥア ドゥアー ドゥール デュア",
  /** A major seventh, with or without the 7. */
  delta: "Δ j groß große großer großem großen",
  dim: `dim dimin diminished diminish dis dism disminuido disminuida diminuto diminuta diminuído
        diminué diminuée verm vermindert verminderte verminderter verminderten vollvermindert
        vollverminderter ディミニッシュ ディミニッシュド ディミニッシュト ディミニシュ ディム 減`,
  ring: "°",
  half: "half h ½ semi medio meio meia demi halb ハーフ 半",
  halfDim: "ø",
  aug: `aug augm augmented aum aumentado aumentada augmenté augmentée überm übermäßig übermäßige
        übermäßiger übermäßigen uebermäßig オーギュメント
        オーグメント オーギュメンテッド オーグメンテッド オーギュ オーグ 増`,
  dominant: "dom dominant dominante ドミナント 属",
  altered: "alt altered alterado alterada altéré altérée alteriert オルタード",
  power: "power poder puissance パワー",
  sus: `sus susp suspended suspension suspendido suspendida suspenso suspensa suspendu suspendue
        vorhalt vorhalts サス サスペンデッド サスペンド`,
  add: `add added ad añadida añadido agregada agregado adicionada adicionado acrescentada ajouté
        ajoutée hinzugefügte hinzugefügter アド アッド アデッド 付加`,
  omit: "no omit omitted without sin sem sans ohne omitida オミット ノー 抜き なし 省略",
  sharp: `${SHARPS} sharped sharpened raised erhöhte erhöhter`,
  flat: `${FLATS} flatted flattened lowered kleine kleiner erniedrigte erniedrigter フラッテッド`,
  natural: `${NATURALS} perfect justa juste reine`,
  plus: "+ plus más mais プラス",
  minus: "- minus menos moins マイナス",
} as const;

export type Mark = keyof typeof MARKS;

/** What may stand between the words that matter. */
const LINKS = {
  space: `. _ ・ · ' " ‘ ’ “ ” « » 「 」 ? ! 。 : chord chords triad acorde acordes tríada tríade accord
          accords parfait akkord dreiklang コード トライアド 和音 三和音 調 の`,
  bracket: "( ) [ ] { } < > 【 】 / , ; 、",
  with: "with and & con y com avec et mit und",
} as const;

export type Link = keyof typeof LINKS;

const words = lexicon<Figure | Mark | Link>([
  ...FIGURES,
  ...FIGURES.map(([figure]) => [figure, ORDINALS.map((end) => figure + end).join(" ")] as const),
  ...(Object.entries({ ...MARKS, ...LINKS }) as [Mark | Link, string][]),
]);

/** Every word and sign that may follow a chord's root, in all six languages. */
export const vocabulary: Lexicon<Figure | Mark | Link> = (text, start) =>
  text.charAt(start) === " " ? [{ text: " ", meaning: "space" }] : words(text, start);
