import { useMemo } from "react";
import { type Catalogue, catalogueOf } from "../lib/music/search";
import { useLibrary, useSong } from "./useStores";

export function useCatalogue(): Catalogue {
  const { key, setup } = useSong("key", "setup");
  const shapes = useLibrary((library) => library.shapes);
  return useMemo(() => catalogueOf(shapes, key, setup), [shapes, key, setup]);
}
