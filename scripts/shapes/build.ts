import { writeRows } from "../writeRows";
import { shapeLibrary } from "./library";

writeRows("src/data/shapes.json", shapeLibrary());
