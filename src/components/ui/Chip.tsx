import type { ReactNode } from "react";
import { Button, type ButtonProps } from "./Button";
import { Pop } from "./Pop";

interface Props extends Omit<ButtonProps, "look"> {
  readonly selected: boolean;
  readonly role?: "radio" | "switch" | "checkbox";
}

/** A capsule that inverts when it is selected. */
export function Chip({ selected, role = "radio", ...props }: Props): ReactNode {
  return (
    <Pop on={selected}>
      <Button
        role={role}
        aria-checked={selected}
        look={selected ? "solid" : "outline"}
        {...props}
      />
    </Pop>
  );
}
