import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { type Library, openSong } from "../lib/song/library";
import type { Song } from "../lib/song/song";
import type { PlayerState } from "../stores/playerStore";
import type { Stores } from "../stores/stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("The stores are not open yet");
  return stores;
}

export function useLibrary<T>(select: (library: Library) => T): T {
  return useStore(useStores().library, select);
}

export function usePlayer<T>(select: (state: PlayerState) => T): T {
  return useStore(useStores().player, select);
}

/** These fields of the open song. Edits to its other fields cause no render. */
export function useSong<Field extends keyof Song>(...fields: Field[]): Pick<Song, Field> {
  return useLibrary(
    useShallow((library) => {
      const song = openSong(library);
      return Object.fromEntries(fields.map((field) => [field, song[field]])) as Pick<Song, Field>;
    }),
  );
}
