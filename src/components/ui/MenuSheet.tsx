import type { ReactNode } from "react";
import { WARNING } from "../../themes/tokens";
import type { Glyph } from "./Icon";
import { Row, RowText } from "./Row";
import { Sheet, type SheetProps } from "./Sheet";

export interface MenuItem {
  readonly icon: Glyph;
  readonly label: string;
  readonly destructive?: boolean;
  readonly testID: string;
  readonly onPress: () => void;
}

interface Props extends SheetProps {
  readonly title: string;
  /** An item that does not apply is given as false. */
  readonly items: readonly (MenuItem | false)[];
  readonly children?: ReactNode;
}

/** The things that can be done with one song, shape, pattern or card. */
export function MenuSheet({ title, items, onClose, children }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {items
        .filter((item) => item !== false)
        .map(({ icon, label, destructive, testID, onPress }) => (
          <Row
            key={testID}
            testID={testID}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <RowText icon={icon} title={label} tone={destructive ? WARNING : "text"} />
          </Row>
        ))}
    </Sheet>
  );
}
