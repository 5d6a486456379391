import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function NotFoundRoute() {
  return <NotFoundScreen subject="Page" />;
}
