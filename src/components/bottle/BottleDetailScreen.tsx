import { router } from "expo-router";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ProDetailScreen } from "@/components/paywall/ProDetailScreen";
import { useDetailRecord } from "@/hooks/use-detail-record";
import { useAppSelector } from "@/hooks/use-store";
import { deleteBottle } from "@/store/bottles/bottle-thunks";
import { selectBottleById } from "@/store/bottles/bottles-slice";
import { BottleSections } from "./BottleSections";

export function BottleDetailScreen({ bottleId }: { bottleId: string }) {
  const storedBottle = useAppSelector((state) =>
    selectBottleById(state, bottleId),
  );
  const { record: bottle, deleteRecord } = useDetailRecord(
    storedBottle,
    deleteBottle,
  );
  if (!bottle) return <NotFoundScreen subject="Bottle" />;
  return (
    <ProDetailScreen
      title="Bottle"
      paywallReason="cellar"
      editLabel="Edit"
      onEdit={() => router.navigate(`/bottles/${bottleId}/edit`)}
      deleteTitle="Delete this bottle?"
      deleteMessage={`“${bottle.name}” will be removed from your cellar. Its tastings stay in your Journal.`}
      onDelete={deleteRecord}
    >
      <BottleSections bottle={bottle} />
    </ProDetailScreen>
  );
}
