import { View, type ViewProps } from "react-native";
import { useParentScrollAnchors } from "@/hooks/use-scroll-anchors";

export function ScrollAnchor({ name, ...props }: ViewProps & { name: string }) {
  const { addAnchor } = useParentScrollAnchors();
  return (
    <View
      ref={(view) => (view ? addAnchor(name, view) : undefined)}
      collapsable={false}
      {...props}
    />
  );
}
