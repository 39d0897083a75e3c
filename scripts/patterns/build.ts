import { writeRows } from "../writeRows";
import { presetRows } from "./rows";

writeRows("src/data/patterns.json", presetRows());
