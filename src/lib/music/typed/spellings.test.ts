import { chord } from "../../../../test/music";
import { readChord } from "./readChord";

// All readings here are model-labelled. An entry is "typed = best reading, others also offered".

const CONVENTIONS = {
  es: `
    Lam = Am | Solm = Gm | DOM = C | Dom = Cm | Fam = Fm | Rem = Dm | LaM = A | Mim = Em | SI7 = B7
    Sol7 = G7 | Fa#M = F# | Lam7 = Am7 | LAm = Am | RE7 = D7 | DO = C | DO7 = C7 | FA#m7 = F#m7
    Do- = Cm | La- = Am | La# = Bb | Do7 = C7 | D4 = Dsus4 | lam = Am | Do mayor = C
    fa sostenido menor = F#m | Sib = Bb | LAM = A Am | Dº = Ddim Ddim7 | Dº7 = Ddim7 | Faug = Faug
    Fa7 = F7
  `,
  pt: `
    Eb7+ = Ebmaj7 Eb7#5 | Aº = Adim7 Adim | Dm7(5b) = Dm7b5 | F7(9) = F9 | Cm7(9) = Cm9 | C5+ = Caug
    Dóm7 = Cm7 | Rém = Dm | Bm7(5-) = Bm7b5 | G° = Gdim7 Gdim | C7M(9) = Cmaj9 | C9 = Cadd9 C9
    C6(9) = C6/9
  `,
  fr: `
    Rém7 = Dm7 | Do7M = Cmaj7 | Sib = Bb | Sol/Si = G | Domaj7 = Cmaj7 | Ré m = Dm | ré mineur = Dm
    fa dièse mineur = F#m
  `,
  de: `
    Hm = Bm | H7/F# = B7 | Fis-Dur = F# | C-Moll = Cm | c = Cm C | B = Bb B | Bm = Bm Bbm | Bb = Bb
    C+7 = C7#5 Cmaj7 | Cmaj = C Cmaj7 | Fis = F# | fis = F#m F# | Es = Eb | As = Ab | Esus4 = Esus4
    Cj7 = Cmaj7 | B7 = Bb7 B7
  `,
  ja: `
    GM7 = Gmaj7 | F#m7onB = F#m7 | A♭M7 = Abmaj7 | C+5 = Caug | Cdim = Cdim Cdim7 | FmM7 = Fm(maj7)
    ディー・シャープ・マイナー・セブンス・フラットファイブ = D#m7b5 | Ｃ／Ｅ = C | ＣＭ７ = Cmaj7
    えーまいなー = Am | Ｆ＃ｍ７ー５ = F#m7b5 | Ａｍ\u3000 = Am
  `,
  en: `
    am7 = Am7 | AM7 = Amaj7 Am7 | A-7 = Am7 | A minor = Am | bbm = Bbm | Gbm7 = F#m7 | F♯dim = F#dim
    CΔ7 = Cmaj7 | C6/9 = C6/9 | E# = F | Cdom7 = C7 | Do = C Ddim | Do7 = C7 Ddim7
    C7+ = C7#5 Cmaj7
  `,
};

const SPELLINGS = {
  en: `
    CMa7 = Cmaj7 | CMI7 = Cm7 | C(#5) = Caug | C7/#5 = C7#5 | C7/5+ = C7#5 | Cm7(-5) = Cm7b5
    C1/2dim7 = Cm7b5 | C½dim = Cm7b5 | CMa6(add9) = C6/9 | CMadd9 = Cadd9 | CmMa7 = Cm(maj7)
    Cm(#7) = Cm(maj7) | Cm(addMa7) = Cm(maj7) | Cm/Ma7 = Cm(maj7) | Cm,#7 = Cm(maj7) | C7add9 = C9
    C7aug9 = C7#9 | Csus9 = C9sus4 | Cmb5 = Cdim | Co = Cdim | C minor natural seventh = Cm(maj7)
    C seventh sharp nine = C7#9 | C half-diminished seventh = Cm7b5 | B-flat major = Bb
    E-flat-minor-7 = Ebm7 | F sharp minor seven flat five = F#m7b5 | C minor-major 7th = Cm(maj7)
    C min/maj7 = Cm(maj7) | C-Δ7 = Cm(maj7) | C-maj7 = Cm(maj7) Cmaj7 | C^ = Cmaj7 | Ch7 = Cm7b5
    C69 = C6/9 | C-69 = Cm6/9 | C(no3) = C5 | C no 3rd = C5 | E power chord = E5
    G dominant 7th chord = G7 | the G chord = G | a G chord = G | G over B = G
    D with F# in the bass = D | Cadd2 = Cadd9 | Cadd4 = Cadd11 | C+M7 = Cmaj7#5 | CM7+5 = Cmaj7#5
    Cmaj7+ = Cmaj7#5 | Caug(maj7) = Cmaj7#5 | C9+ = C9#5 | C+9 = C9#5 | BM7B5 = Bm7b5 | F#MIN = F#m
    A-minor = Am | C major-minor seventh = C7 | C six nine = C6/9 | C-sharp dim 7 = C#dim7
    Cm7(add4) = Cm7(11) | C sus 4 = Csus4 | Csus47 = C7sus4 | Ebb = D | Fx = G | C7b10 = C7#9
    Cm(+7) = Cm(maj7) | C minor 7 diminished 5th = Cm7b5 | C major added ninth = Cadd9
    Am guitar chord = Am | C9sus = C9sus4 | Cmaj.7 = Cmaj7 | Am⁷ = Am7 | Cᵐᵃʲ⁷ = Cmaj7
    C maj 9th = Cmaj9 | C11no3 = C9sus4 | Gmin7(b5) = Gm7b5 | G-7b5 = Gm7b5 | G-7-5 = Gm7b5
    G–7(♭5) = Gm7b5 | GØ7 = Gm7b5 | Gmi(ma7) = Gm(maj7) | GminMaj7 = Gm(maj7)
    G min maj 9 = Gm(maj9) | G7 (#9) = G7#9 | G7sharp9 = G7#9 | Gflat7 = F#7 | G-Sharp Minor = G#m
    g sharp m = G#m | an E minor chord = Em | A flat chord = Ab | A diminished triad = Adim
    A fully diminished seventh = Adim7 | A full dim = Adim7 | Adom9 = A9 | A dom. 7 = A7
    A6add9 = A6/9 | A(add 9) = Aadd9 | A add nine = Aadd9 | Am add 2 = Am(add9) | A7(sus4) = A7sus4
    Asus4(7) = A7sus4 | Asus7 = A7sus4 | A suspended 2nd = Asus2 | A5 chord = A5 | A fifth = A5
    Amaj7(+5) = Amaj7#5 | A augmented major seventh = Amaj7#5 | AΔ7♭5 = Amaj7b5 | AM7-5 = Amaj7b5
    AMAJ7 = Amaj7 | AMADD9 = Am(add9) | ASUS4 = Asus4 | ABM = Ab Abm | Bbmaj = Bb | bb7 = Bb7
    [Am7] = Am7 | Am7/G# = Am7 | Dm7 / G = Dm7 | C6/9/E = C6/9 | C/9 = Cadd9 | C(9) = Cadd9
    Cadd(9) = Cadd9 | C♮m = Cm | Cm 7th = Cm7 | C 7 th = C7
    C minor with a major seventh = Cm(maj7) | C major with added ninth = Cadd9
    C dominant seventh with a flat ninth = C7b9 | Cm7♭5/G♭ = Cm7b5 | C-(maj7) = Cm(maj7)
    Cm△ = Cm(maj7) | Cs4 = Csus4 | Csharp = C# | Cdim. = Cdim | Am 2 = Am(add9)
    Dbmaj7#5 = Dbmaj7#5 | D♭Δ = Dbmaj7 | F#ø = F#m7b5 | f#m7(B5) = F#m7b5 | F# half dim = F#m7b5
    F#halfdim7 = F#m7b5 | F#hdim7 = F#m7b5 | F:min7 = Fm7 | F:maj = F | F_m7 = Fm7
    F minor seventh chord = Fm7 | F Major Seven = Fmaj7 | F major sixth = F6
    F minor six nine = Fm6/9 | F6-9 = F6/9 | F6,9 = F6/9 | F seven sus four = F7sus4
    F7 suspended = F7sus4 | F dominant 7 sharp 5 = F7#5 | F seventh augmented fifth = F7#5
    F seventh diminished fifth = F7b5 | F major 7 flat 5 = Fmaj7b5 | Faug7 = F7#5
    FaugMaj7 = Fmaj7#5 | Fmaj7aug = Fmaj7#5 | F+(M7) = Fmaj7#5 | Fm(M7) = Fm(maj7)
    Fm/maj7 = Fm(maj7) | F-M7 = Fm(maj7) | fmmaj7 = Fm(maj7) | fmm7 = Fm(maj7) | FMm7 = F7
    Fminadd9 = Fm(add9) | F-add9 = Fm(add9) Fadd9 | F(add2) = Fadd9 | Fadd6 = F6 | F7add13 = F7(13)
    F9add13 = F13 | Fm9(maj7) = Fm(maj9) | Fmaj7(9) = Fmaj9 | Fmaj7add9 = Fmaj9 | F5add9 = Fsus2
    F2(no3) = Fsus2 | Fdim(b7) = Fm7b5 | Fm7dim5 = Fm7b5 | Fm7°5 = Fm7b5 | F - minor = Fm
    F (major) = F | F(m) = Fm | F(7) = F7 | Fo7 = Fdim7 | F07 = Fdim7 | B flat minor 9th = Bbm9
    Bb-6 = Bbm6 | F slash A = F | F#m7b5/A = F#m7b5 | Fm7 flat five = Fm7b5 | Fdim7/Ab = Fdim7
    EbMaj9 = Ebmaj9 | E♭ma9 = Ebmaj9 | Ebmin11 = Ebm11 | Eb-9 = Ebm9 | Eb7(♯11) = Eb7#11
    Eb7-13 = Eb7b13 | Eb9-5 = Eb9b5 | Eb9(#5) = Eb9#5 | Eb7sus2 = Eb7sus2 | EbM7sus4 = Ebmaj7sus4
    Eb minor sixth = Ebm6 | E flat augmented triad = Ebaug | E-flat half diminished = Ebm7b5
    e flat seven sharp nine = Eb7#9 | E flat dominant ninth = Eb9 | E minor major ninth = Em(maj9)
    E minor (major 7) = Em(maj7) | E minor, major seventh = Em(maj7) | Em(♮7) = Em(maj7)
    Em add maj7 = Em(maj7) | Emin7-5 = Em7b5 | E min 7 b 5 = Em7b5 | E minor flat 5 = Edim
    E major sharp five = Eaug | E7 flatted fifth = E7b5 | E7 raised ninth = E7#9
    E sus four = Esus4 | E-sus2 = Esus2 | Esus-4 = Esus4 | E(sus4) = Esus4 | E4sus = Esus4
    E 6th = E6 | E6(9) = E6/9 | Emaj6/9 = E6/9 | EM69 = E6/9 | Em6add9 = Em6/9 | E5 power chord = E5
    power chord E = E5 | chord of E minor = Em | "Em7" = Em7 | Em7. = Em7 | E MINOR = Em
    eMaj7 = Emaj7 | EDIM7 = Edim7 | E˚7 = Edim7 | E∅ = Em7b5 | E∆9 = Emaj9 | E−7 = Em7 | E𝄫 = D
    Fb = E | B#m = Cm | E/G♯ = E | E7 over G# = E7 | E major seventh sharp eleven = Emaj7#11
    E diminished 7th = Edim7 | E minor 7th flat 5th = Em7b5 | Eadd9(no3) = Esus2
    E7(add 11) = E7(11) | Abmaj7(#11) = Abmaj7#11 | Abmi9 = Abm9 | Ab–Δ = Abm(maj7) | G#°7 = G#dim7
    G#o7/B = G#dim7 | G#m7(-5) = G#m7b5 | G sharp diminished seven = G#dim7
    G-sharp half-dim = G#m7b5 | Gmajor7th = Gmaj7 | Gminor7 = Gm7 | G minor add nine = Gm(add9)
    G minor added 9th = Gm(add9) | G major add 9 = Gadd9 | G dominant = G7 | G dom7 b9 = G7b9
    G7(♭5) = G7b5 | G+7 = G7#5 | G aug 5 = Gaug | G7 aug 5th = G7#5 | GmMaj9 = Gm(maj9)
    Gmin(Maj7) = Gm(maj7) | Gm maj 7 = Gm(maj7) | G 6 add 9 = G6/9 | Gsus 2 = Gsus2
    G suspended = Gsus4 | G7sus(4) = G7sus4 | G9 sus 4 = G9sus4 | G thirteenth = G13
    G7(13) = G7(13) | G7(9,13) = G13 | G(no 3) = G5 | Gomit3 = G5 | G major triad = G
    G min chord = Gm | Gm guitar chord = Gm | G7 on ukulele = G7 | G/B bass = G | G (B bass) = G
    gM7 = Gmaj7 | Gmaj 7 #5 = Gmaj7#5 | G△7(♭5) = Gmaj7b5 | G natural minor = Gm
    G major seventh with sharp fifth = Gmaj7#5 | Gminor major7 = Gm(maj7)
    G flat major 7th = Gbmaj7 | Gadd9/B = Gadd9 | G 9th = G9
  `,
  es: `
    La menor séptima = Am7 | Sol 7ma = G7 | Do 7ma mayor = Cmaj7 | Do7ma = C7
    Do mayor séptima = Cmaj7 C7 | Mi séptima de dominante = E7 | acorde de Re menor = Dm
    si bemol mayor = Bb | Si semidisminuido = Bm7b5 | Si semi-disminuido = Bm7b5 | Fa# dism = F#dim
    Do aum = Caug | Re cuarta suspendida = Dsus4 | Re sus = Dsus4 | Do con novena añadida = Cadd9
    Do menor con séptima mayor = Cm(maj7) | Fam# = F#m | Dom#7 = C#m7 | La7m = Am7 | SIb7 = Bb7
    MIB = Eb | Sol 7ª = G7 | Mi 7° = E7 | Do quinta aumentada = Caug | Do 5ta = C5 | Do sexta = C6
    La m 7 = Am7 | Si menor séptima quinta bemol = Bm7b5 | Sol con bajo en Si = G
    Do séptima disminuida = Cdim7 | Do séptima novena menor = C7b9 | DoMaj7 = Cmaj7 | Do May = C
    la men. = Am | Re 9na = D9 | Solsus4 = Gsus4 | Faadd9 = Fadd9 | Fadd9 = Fadd9 | Do 7+ = Cmaj7
    acorde de séptima de Sol = G7 | Lam en charango = Am | Do mayor con séptima menor = C7
    Re suspendido en cuarta = Dsus4 | La Menor = Am | LA MENOR 7 = Am7 | Sol sost. menor = G#m
    Sol # m = G#m | Si b mayor = Bb | Sib maj7 = Bbmaj7 | Mibm7b5 = Ebm7b5 | Re dominante = D7
    Re 7 dominante = D7 | Re séptima con cuarta suspendida = D7sus4 | Re 7 sus 4 = D7sus4
    Re mayor 7 = Dmaj7 | Re mayor con séptima = D7 | Re menor sexta = Dm6
    Re menor con sexta mayor = Dm6 | Re menor novena = Dm9 | Re novena mayor = Dmaj9
    Re séptima novena aumentada = D7#9 | Re séptima con quinta disminuida = D7b5
    Re disminuido 7 = Ddim7 | Re medio disminuido = Dm7b5 | Re semidism. = Dm7b5 | Re aument. = Daug
    Re sin tercera = D5 | Re 6ta = D6 | Re 7.ª = D7 | Re 7tima = D7 | Re 7ima = D7
    Re septima mayor novena = Dmaj9 | el acorde Re = D | Re+ = Daug | Re-7 = Dm7 | REm7/DO = Dm7
    Re bemol menor = C#m | Re natural = D | Re menor siete bemol cinco = Dm7b5
    tríada de Re menor = Dm | Re con la séptima mayor = Dmaj7 | Re 7M = Dmaj7
    Fa menor sostenido = F#m | Solº = Gdim | Do° = Cdim | ¿Lam? = Am | Mi Mayor = E | mi menor = Em
    MIm7 = Em7 | MI MAYOR SEPTIMA = Emaj7 | Mi7ma = E7 | Mi menor 7ma = Em7 | Mi bemol séptima = Eb7
    Mi♭M7 = Ebmaj7 | Mimaj7 = Emaj7 | Mimin = Em | Midim = Edim | Midis = Edim | Miaum7 = E7#5
    Mi5+ = Eaug | Mi7/9 = E9 | Mi4 = Esus4 | Mi suspendido 2 = Esus2 | Mi segunda suspendida = Esus2
    Mi menor add9 = Em(add9) | Mi mayor con novena agregada = Eadd9 | Mi sexta novena = E6/9
    Mi menor con séptima y quinta bemol = Em7b5 | Mi séptima sostenido nueve = E7#9
    Mi menor mayor séptima = Em(maj7) | Mi mayor séptima quinta aumentada = Emaj7#5
    Mi aumentado con séptima mayor = Emaj7#5 | Mi de quinta = E5 | acorde Mi7 = E7
    Mi menor, séptima = Em7 | Mi (menor) = Em | Mi oncena = E11 | Mi menor para charango = Em
    Mi/Sol# = E | Mi 7 menor = Em7 | Mi séptima menor quinta disminuida = Em7b5 E7b5
    Mi mayor sexta = E6 | Mi semi disminuido 7 = Em7b5 | Fa sostenido mayor = F#
    fa sostenido séptima = F#7 | FA#dim7 = F#dim7 | Fa#m7(b5) = F#m7b5 | Lab = Ab | LAbM7 = Abmaj7
    La bemol aumentado = Abaug | Lasus2 = Asus2 | La suspendida 4 = Asus4 | Laadd9 = Aadd9
    La menor con novena = Am(add9) Am9 | La menor séptima mayor = Am(maj7)
    La mayor con séptima mayor = Amaj7 | La 7ª mayor = Amaj7 | La siete = A7
    La séptima dominante = A7 | La dominante 7 = A7 | La séptima con novena bemol = A7b9
    La menor con quinta disminuida = Adim | La men 7 = Am7 | Lamenor = Am | La-menor = Am
    la m = Am | La M = A | La 5 = A5 | La 6/9 = A6/9 | acordes de La menor = Am
    La semidisminuida = Am7b5 | Sim/Fa# = Bm | La séptima aumentada = A7#5 | La menor 11 = Am11
    La trecena = A13 | Si menor = Bm | si mayor séptima = Bmaj7 | Si séptima = B7 | SIm7b5 = Bm7b5
    Si♭ menor = Bbm | Si bemol menor séptima = Bbm7 | Sib+ = Bbaug | Siº7 = Bdim7 | Si dis7 = Bdim7
    Si disminuida = Bdim | Si aumentada = Baug | Si sus cuatro = Bsus4 | Si con cuarta = Bsus4
    Si con séptima y novena = B9 | Si menor con séptima = Bm7 | Si menor 6ta = Bm6 | Si 9ª = B9
    Si mayor novena = Bmaj9 | Si séptima bemol nueve = B7b9 | Si 7 con quinta aumentada = B7#5
    Si maj 7 = Bmaj7 | Si min7 = Bm7 | Acorde de Si bemol = Bb | acorde menor de Si = Bm
    Si quinta = B5 | Si sobre Re# = B | Do sostenido menor séptima = C#m7 | Do sost menor = C#m
    DO#M = C# | Do con 9 agregada = Cadd9
  `,
  pt: `
    C7M = Cmaj7 | C4/7 = C7sus4 | C7/4 = C7sus4 | C7/9 = C9 | C7(9-) = C7b9 | C7/9+ = C7#9
    Cm7(b5) = Cm7b5 | Cm5-/7 = Cm7b5 | Cm7/5- = Cm7b5 | C7+/9 = Cmaj9 | C7+(9) = Cmaj9
    C7+9 = Cmaj9 C7#9 | Am7+ = Am(maj7) | Am(7M) = Am(maj7) | Am7M = Am(maj7) | G7/13 = G7(13)
    G7(13-) = G7b13 | G7(4/9) = G9sus4 | G4(7/9) = G9sus4 | C5+/7 = C7#5 | C7M(5+) = Cmaj7#5
    C7M(#11) = Cmaj7#11 | Dó maior com sétima = C7 | Dó com sétima maior = Cmaj7
    Dó maior com sétima maior = Cmaj7 | Dó menor com sétima e quinta diminuta = Cm7b5
    Dó menor meio diminuto = Cm7b5 | Fá sustenido menor com sétima = F#m7 | Ré com quarta = Dsus4
    Dó com nona = Cadd9 | Dó com sétima e nona = C9 | Sol com sétima e décima terceira = G7(13)
    Dó com sexta e nona = C6/9 | Ré com baixo em Fá sustenido = D | C9add = Cadd9
    Am7(11) = Am7(11) | Am4/7 = Am7(11) | C9/6 = C6/9 | Am7(9/11) = Am11 | D/F# = D | Cm5- = Cdim
    A7(9)(13) = A13 | Dó diminuto = Cdim | E7(#9) = E7#9 | E7/9- = E7b9 | E7/-9 = E7b9
    E7(+5) = E7#5 | E7/b13 = E7b13 | E7(11+) = E7#11 | E7M/9 = Emaj9 | e7m = Emaj7
    Em(7+) = Em(maj7) | Em7+/9 = Em(maj9) | Em6(9) = Em6/9 | Em(9) = Em(add9) | E47 = E7sus4
    E74 = E7sus4 | E79 = E9 | E7sus4(9) = E9sus4 | E4/7/9 = E9sus4 | Eº7 = Edim7 | E7º = Edim7
    Em7/b5 = Em7b5 | E(5+) = Eaug | Mi bemol com sétima maior = Ebmaj7
    Mi menor com nona = Em(add9) | Mi menor com sétima e nona = Em9
    Mi com sétima e nona menor = E7b9 | Mi com quarta e sétima = E7sus4
    Mi com quinta aumentada = Eaug | Mi c/ sétima = E7 | Mi com 7ª e 9ª = E9
    Mi meio-diminuto = Em7b5 | Mi sétima da dominante = E7 | E7M(9/13) = Emaj13
    Mi menor com sétima menor = Em7 | Mi com baixo em Sol# = E | Mi maior com nona = Eadd9
    Bb7M(9) = Bbmaj9 | F#m7(5-) = F#m7b5 | F#m7/-5 = F#m7b5 | F#m7(b5)/C = F#m7b5 | A7(b13) = A7b13
    A7(5-) = A7b5 | A7(9+) = A7#9 | A7(4) = A7sus4 | A4(7) = A7sus4 | Asus9 = A9sus4 Asus2
    A2 = Asus2 Aadd9 | Am7/9 = Am9 | Am9/7 = Am9 | Am(add9) = Am(add9) | A6/7 = A7(13)
    A7+/C# = Amaj7 | A7M(b5) = Amaj7b5 | Lá menor com sétima maior e nona = Am(maj9)
    Lá sustenido diminuto = A#dim | Lá com sétima e nona aumentada = A7#9
    Lá com sétima e quarta suspensa = A7sus4 | Lá menor com sexta = Am6
    lá com nona adicionada = Aadd9 | Lá com sétima diminuta = Adim7
    acorde de lá maior no violão = A | Lá menor com 7 = Am7 | Lá com 7M = Amaj7 | D7M(9) = Dmaj9
    D7(9/13) = D13 | D7/9/11 = D11 | D7(b9) = D7b9 | D7(-9) = D7b9 | D7/9b = D7b9 | Dm(5-) = Ddim
    D#º = D#dim7 | D4 = Dsus4 | D9/F# = Dadd9 | D6/9 = D6/9 | D5(9) = Dsus2 | D7+(5+) = Dmaj7#5
    Dm7+ = Dm(maj7) | Ré maior = D | Ré bemol menor = C#m | Ré com sétima menor = D7
    Ré com sexta = D6 | Ré menor com sétima e quinta bemol = Dm7b5 | Ré aumentado com sétima = D7#5
    Ré com sétima maior e nona = Dmaj9 | Ré menor com sétima e décima primeira = Dm7(11)
    Ré suspenso = Dsus4 | ré sétima = D7 | F7M(6/9) = Fmaj13 | F7/5- = F7b5 | F7(#5) = F7#5
    Fm7(9) = Fm9 | Fm6/9 = Fm6/9 | Fm(7M/9) = Fm(maj9) | F7/4(9) = F9sus4 | F#° = F#dim7
    F#ø = F#m7b5 | F7+ = Fmaj7 | Fá maior com sétima maior e nona = Fmaj9
    Fá sustenido meio diminuto = F#m7b5 | Fá menor com sétima maior = Fm(maj7)
    Fá com sétima e quinta aumentada = F7#5 | Fá com segunda suspensa = Fsus2 | Fá com quinta = F5
    fá menor 7 = Fm7 | Fá com 7ª maior = Fmaj7 | Fá/Lá = F | Fám6 = Fm6
  `,
  fr: `
    Do septième majeure = Cmaj7 | Si demi-diminué = Bm7b5 | mi bémol majeur = Eb | Sol 7ème = G7
    Sol 7e = G7 | accord de la mineur = Am | accord d'ut majeur = C | La min 7 = Am7
    Do septième de dominante = C7 | Do quinte augmentée = Caug | Do sixte = C6
    Do neuvième ajoutée = Cadd9 | Sim7/5b = Bm7b5 | Sim75b = Bm7b5 | Do7Maj = Cmaj7
    Ré quarte suspendue = Dsus4 | Do mineur septième majeure = Cm(maj7) | Sol 7 9b = G7b9
    Fa dièse mineur septième = F#m7 | Fa# min = F#m | Si bémol 7 = Bb7 | Fa majeur 7 = Fmaj7
    Fa 7 majeur = Fmaj7 | Fa septième diminuée = Fdim7 | Fa mineur septième quinte diminuée = Fm7b5
    Fa mineur 7 bémol 5 = Fm7b5 | Fa5# = Faug | Fa7/5# = F7#5 | Fa 7ième = F7 | l'accord de Fa = F
    accord parfait de Fa majeur = F | Fa mineur sixte = Fm6 | Fa sixte ajoutée = F6
    Fa basse La = F | accord de septième de dominante de Fa = F7 | Fa augm. = Faug | Fa M7 = Fmaj7
    Fa 9e = F9 | Sol mineur = Gm | Sol dièse diminué = G#dim | Solm7b5 = Gm7b5 | Sol septième = G7
    Sol majeur septième = Gmaj7 | Sol7M9 = Gmaj9 | Solm7M = Gm(maj7) | Sol demi diminué = Gm7b5
    Sol neuvième de dominante = G9 | Sol sept = G7 | Sol sus 2 = Gsus2
    Sol septième neuvième mineure = G7b9 | Sol mineur neuvième = Gm9 | Sol sur Si = G | SOLb = Gb
    Sol 7 quinte bémol = G7b5 | Sol 5te augmentée = Gaug | La majeur = A | la bémol mineur = G#m
    Lab7M = Abmaj7 | La mineur 7ème = Am7 | La 7ème majeure = Amaj7 | La diminué 7 = Adim7
    La augmenté = Aaug | La mineur majeur 7 = Am(maj7) | La7(5b) = A7b5 | La 7 9# = A7#9
    accord La7 = A7 | La septième quarte suspendue = A7sus4 | La seconde suspendue = Asus2
    Ut dièse mineur = C#m | La sixte neuvième = A6/9 | Si bémol majeur 7 = Bbmaj7
    Si mineur septième = Bm7 | Si diminué = Bdim | Si septième quinte augmentée = B7#5
    Si7/9b = B7b9 | Sim5b = Bdim | Si min. 6 = Bm6 | Si 7 sus = B7sus4 | Si neuvième = B9
    Si neuvième majeure = Bmaj9 | accord de si bémol mineur = Bbm | Ré#m7 = Ebm7 | RÉ MAJEUR = D
    Ré avec basse Fa# = D | Ré 1/2 dim = Dm7b5 | Ré 7ème de dominante = D7
  `,
  de: `
    a-Moll = Am | h-moll = Bm | b-Moll = Bbm | B-Dur = Bb | Es-Dur = Eb | Asdur = Ab | Ais = Bb
    Ces = B | fism7 = F#m7 | Cis vermindert = C#dim | C übermäßig = Caug | G-Dur-Septakkord = G7
    G Dominantseptakkord = G7 | a-Moll-Septakkord = Am7 | H halbvermindert = Bm7b5
    D Quartvorhalt = Dsus4 | C-Dur mit großer Septime = Cmaj7 | e7 = Em7 E7 | Assus4 = Absus4
    Asus = Asus4 | Esm = Ebm | Cj9 = Cmaj9 | C7j = Cmaj7 | verminderter Septakkord auf H = Bdim7
    übermäßiger C-Dreiklang = Caug | G Septnonakkord = G9 | Amj7 = Am(maj7) Amaj7 | D-Dur 7 = D7
    Gis-Moll = G#m | gis = G#m | Des7 = C#7 | Desmaj7 = C#maj7 | Dis dim = Ebdim | Dsus = Dsus4
    Ddur = D | Dmoll7 = Dm7 | D-Moll-7 = Dm7 | D Dur mit Sexte = D6
    D-Moll mit kleiner Septime = Dm7 | D7 mit kleiner None = D7b9 | D7 mit übermäßiger Quinte = D7#5
    D verm. = Ddim | D-Akkord = D | der D-Dur-Akkord = D | D Mollseptakkord = Dm7
    D großer Septakkord = Dmaj7 | Hm7/b5 = Bm7b5 | D Powerchord = D5 | G/H = G | D/Fis = D
    D-Dur mit großer None = Dadd9 | Bmaj7 = Bbmaj7 Bmaj7 | es-moll = Ebm | D uebermäßig = Daug
    D Quintsextakkord = D6 | Fis-moll = F#m | Fis Dur 7 = F#7 | Fism7b5 = F#m7b5 | Ges = Gb
    ges-Moll = F#m | H7 = B7 | h7 = Bm7 | Hdim = Bdim | H° = Bdim | Hsus4 = Bsus4 | Essus2 = Ebsus2
    Asmaj7 = Abmaj7 | As+ = Abaug | C-Dur-Dreiklang = C | C-Moll mit großer Septime = Cm(maj7)
    C halbverminderter Septakkord = Cm7b5 | C-Dominant-Sept-Akkord = C7 | C Sieben = C7
    C-Dur mit hinzugefügter None = Cadd9 | C ohne Terz = C5 | C7/9/13 = C13 | Cmoll6 = Cm6
    C-vermindert = Cdim | C-Major-7 = Cmaj7 | C Dur maj7 = Cmaj7 | Cis-Dur = C# | cis = C#m
    cis-Moll 7 = C#m7 | Des-Dur-Akkord = Db | Dis° = D#dim | Eis = F | Hes = Bb | Hm7 = Bm7
    Hmaj7 = Bmaj7 | H-Dur = B | B7/9 = Bb9 | Gj7/9 = Gmaj9 | G übermäßiger Dreiklang = Gaug
    G verminderter Septakkord = Gdim7 | g-Moll mit Sexte = Gm6 | G-Dur mit kleiner Septime = G7
    Akkord G-Dur = G | G mit H im Bass = G | G Sekundvorhalt = Gsus2 | Gmoll = Gm | F-Dur = F
    f-Moll = Fm | f = Fm | fis-Moll-Septakkord = F#m7 | Fis7 = F#7 | Fis vermindert 7 = F#dim7
    Fisdim7 = F#dim7 | Fj7 = Fmaj7 | F-übermäßig = Faug | F Dur Sept = F7 | As-Dur-Dreiklang = Ab
    A Dur Akkord = A | as = G#m | Es7 = Eb7 | Esmaj7 = Ebmaj7 | Ais-Moll = Bbm | H-Moll = Bm
    F mit Quarte = Fsus4 | Dominantseptakkord von F = F7 | Fm j7 = Fm(maj7)
  `,
  ja: `
    イ短調 = Am | 嬰ヘ短調 = F#m | 変ロ長調 = Bb | Cメジャーセブンス = Cmaj7 | ｼｰﾒｼﾞｬｰｾﾌﾞﾝ = Cmaj7
    じーせぶん = G7 | ディーサスフォー = Dsus4 | シーアドナインス = Cadd9
    ビーディミニッシュ = Bdim | ラマイナー = Am | ファ♯m = F#m | C(onE) = C | ジーオンビー = G
    Amコード = Am | Fのコード = F | C△7 = Cmaj7 | Bφ = Bm7b5 | Bm7(♭5) = Bm7b5 | Aー7 = Am7
    C7ー9 = C7b9 | シーシックスナインス = C6/9 | Aマイナーメジャーセブンス = Am(maj7)
    Bハーフディミニッシュ = Bm7b5 | Eパワーコード = E5 | Cm7マイナス5 = Cm7b5
    エフシャープマイナー = F#m | びーふらっと = Bb | Gセブンスサスフォー = G7sus4
    Gセブンスフラットナインス = G7b9 | Gオーギュメント = Gaug | Gディミニッシュセブンス = Gdim7
    ソメジャー = G | どまいなー = Cm | ト長調 = G | Gマイナー7 = Gm7 | Gﾏｲﾅｰ = Gm
    Ｇｓｕｓ４ = Gsus4 | Ｇ７（♭９） = G7b9 | G on B = G | Gのコードの押さえ方 = G | Gアド9 = Gadd9
    Gシックスス = G6 | G7+5 = G7#5 | Gm-5 = Gdim | G M7 = Gmaj7
    Gマイナーセブンフラットファイブ = Gm7b5 | ファのシャープ = F# | 「Am」 = Am | G減七 = Gdim7
    ジーセブンスコード = G7 | シー・メジャー・ナインス = Cmaj9 | イーマイナーセブン = Em7
    ビーフラットメジャーセブンス = Bbmaj7 | えふしゃーぷまいなーせぶん = F#m7
    ディー・セブンス・シャープ・ナインス = D7#9 | Dサスツー = Dsus2 | Dサス4 = Dsus4
    Dオーグ = Daug | ニ短調 = Dm | 変ホ長調 = Eb | レm7 = Dm7 | シ♭ = Bb | ミのマイナー = Em
    Ｄ♭△７ = Dbmaj7 | Ｄｍ７（ー５） = Dm7b5 | D7(+9) = D7#9 | Dm7/G = Dm7 | Dm7(onG) = Dm7
    DonF# = D | D(omit3) = D5 | D69 = D6/9 | DmM9 = Dm(maj9) | Dマイナーコード = Dm | コードD7 = D7
    Daug7 = D7#5 | Dマイナーアドナイン = Dm(add9) | エーマイナーセブンス = Am7 | エイメジャー = A
    エーフラットマイナー = G#m | ｴｰﾏｲﾅｰｾﾌﾞﾝｽ = Am7 | えーさすふぉー = Asus4
    Aマイナーシックス = Am6 | Aナインス = A9 | Aセブンスシャープファイブ = A7#5
    A ディミニッシュ = Adim | Aメジャー7 = Amaj7 | ラ♭メジャー = Ab | そせぶん = G7 | ホ短調 = Em
    嬰ハ短調 = C#m | Ａａｄｄ９ = Aadd9 | Ａ７ー５ = A7b5 | Ａｍ／Ｇ = Am | AmonG = Am
    A7(♭13) = A7b13 | A△9 = Amaj9 | エフメジャーセブン = Fmaj7 | エフ マイナー = Fm
    えふせぶんす = F7 | ｴﾌｼｬｰﾌﾟ = F# | Fシャープマイナーセブンスフラットファイブ = F#m7b5
    Fマイナーメジャー7 = Fm(maj7) | Fシックスナイン = F6/9 | Fサスフォー = Fsus4
    Fオーギュメンテッド = Faug | ヘ長調 = F | ファマイナー = Fm | ファ#7 = F#7
    Ｆ♯ｄｉｍ７ = F#dim7 | Ｆｍ６ = Fm6 | FM7onG = Fmaj7 | FオンG = F | F△7(9) = Fmaj9
    F7(−9) = F7b9 | Fコード = F | 【Fm7】 = Fm7
  `,
};

const SIMPLIFIED = {
  en: `
    C7alt = C7#5 | C13b9 = C7b9 | Cmaj9#11 = Cmaj9 | C7#5#9 = C7#5 | Cm9b5 = Cm7b5
    Dsus2sus4 = Dsus4 | C7(b9,#11) = C7b9 | C7omit5 = C7 | Cadd9/11 = Cadd9 | C7(no 5th) = C7
    C7+5+9 = C7#5 | Csus2/4 = Csus4 | C°7(no5) = Cdim7 | Fdim(maj7) = Fdim | F7♯9♯5 = F7#5
    Fmaj7sus2 = Fmaj9 | Bb7M/6 = Bbmaj7 | Eb13sus = Eb9sus4 | Ebsus(add9) = Ebsus4 | Dm7(9-) = Dm7
    G7b9b13 = G7b9 | Gm11b5 = Gm7b5 | G7 no third = G7 | F7(9/11+) = F9 | F5- = F7b5
  `,
};

const NOT_CHORDS = `
  agudo | Fa potosí | bad | Am agudo | A C E | C-E-G | la mi | solo | gone | dim | face | fade
  dame | amor | Doña | cueca | a de | E B | Demi | C3 | G7 C | do re mi | ade | Ada | fame | dos
  lame | sino | came | Am E7 | Em B7 | A4 E5 | Lam Mi7 | domino | ladies | mix | Sol naciente
  mi favorito | La Paz | Do alto | Re abierto | G barre | fast | Dos | simple | remo | amigo | as de
  Sol de mayo | mi mama | ah | es mi | Gino | a mano | ドラム | しろ | C--- | fax | Am/C/
  Re mayor agudo | La bonita | Am (alto) | best | easy | home | final | bass | G C D | Am-G | Am, Dm
  C/E/G | 20000 | x0000 | base | Fama | dome | Lama | miami | casus | sol y luna | si no | Emma
  fan | Adam | Gem | mi acorde | Sol alto | E shape | Cueca 2 | fair | dear | Carnaval | estribillo
  A, C#, E | sol si re | Am F C G | hoch | aigu | イントロ | サビ | Aメロ | Mi favorito
  La de siempre | Do de paso | F easy | huayno | intro | grave | facile | Griff 1 | fa la do | F A C
  Dm G7 | among | done | Sol y sombra | みかん
`;

const entries = (table) => table.trim().split(/ \| |\n +/);

const rows = (tables) =>
  Object.entries(tables).flatMap(([language, table]) =>
    entries(table).map((entry) => [language, ...entry.split(" = ")]),
  );

test.each([...rows(CONVENTIONS), ...rows(SPELLINGS)])(
  "in %s, %s is %s",
  (language, typed, names) => {
    const [best, ...others] = names.split(" ").map(chord);
    const reading = readChord(typed, language);
    expect(reading?.chords[0]).toEqual(best);
    expect(reading).toMatchObject({ chords: expect.arrayContaining(others), simplified: false });
  },
);

test.each(rows(SIMPLIFIED))("in %s, %s is simplified to %s", (language, typed, name) => {
  const reading = readChord(typed, language);
  expect(reading?.chords[0]).toEqual(chord(name));
  expect(reading.simplified).toBe(true);
});

test.each(entries(NOT_CHORDS))("%s is no chord", (typed) => {
  expect(readChord(typed, "en")).toBeNull();
});
