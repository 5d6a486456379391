import { useLocalSearchParams } from "expo-router";
import { BottleEditorScreen } from "@/components/bottle/BottleEditorScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { useAppSelector } from "@/hooks/use-store";
import { selectBottleById } from "@/store/bottles/bottles-slice";

export default function EditBottleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bottle = useAppSelector((state) => selectBottleById(state, id));
  return bottle ? (
    <BottleEditorScreen key={id} bottle={bottle} />
  ) : (
    <NotFoundScreen subject="Bottle" />
  );
}
