import { LegalScreen } from "@/components/settings/LegalScreen";

export default function PrivacyRoute() {
  return <LegalScreen documentName="privacy" />;
}
