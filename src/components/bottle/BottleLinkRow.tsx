import type { ComponentProps } from "react";
import { LabeledRow } from "@/components/ui/LabeledRow";
import { joinParts } from "@/lib/text";
import type { Bottle } from "@/lib/types";

type BottleLinkRowProps = Partial<ComponentProps<typeof LabeledRow>> & {
  bottle: Bottle;
};

export function BottleLinkRow({ bottle, ...props }: BottleLinkRowProps) {
  return (
    <LabeledRow
      icon="bottle-wine-outline"
      title={bottle.name}
      description={joinParts([bottle.producer, bottle.vintage])}
      {...props}
    />
  );
}
