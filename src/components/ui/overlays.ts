import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import type { ButtonProps } from "./Button";

export type Choice = Pick<ButtonProps, "label" | "look" | "onPress" | "testID">;

/** A dialog with these choices and Cancel. */
export interface Question {
  readonly title: string;
  readonly message: string;
  readonly choices: readonly Choice[];
}

export interface TextQuestion {
  readonly title: string;
  readonly initial: string;
  readonly inputMode?: "decimal";
  errorOf(text: string): string | null;
  /** The dialog stays open, with its text, if this resolves to false. */
  submit(text: string): Promise<boolean> | void;
}

export interface Toast {
  readonly text: string;
  readonly warning?: boolean;
}

interface Overlays {
  readonly dialog: Question | TextQuestion | null;
  readonly toast: Toast | null;
  readonly openSheets: number;
}

/** What lies over the screens. */
export const useOverlays = create<Overlays>(() => ({ dialog: null, toast: null, openSheets: 0 }));

export function ask(dialog: Question): void {
  useOverlays.setState({ dialog });
}

export function askText(dialog: TextQuestion): void {
  useOverlays.setState({ dialog });
}

export function closeDialog(): void {
  useOverlays.setState({ dialog: null });
}

export function tell(toast: Toast): void {
  useOverlays.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.text);
}

export function isCovered({ dialog, openSheets }: Overlays): boolean {
  return dialog !== null || openSheets > 0;
}
