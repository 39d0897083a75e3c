import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { COLORS, type Colors } from "./tokens";

export const SchemeContext = createContext<keyof typeof COLORS>("light");

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Builds a style sheet for each scheme once, and gives a hook that picks the current one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(COLORS.light)),
    dark: StyleSheet.create(build(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
