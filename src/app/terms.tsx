import { LegalScreen } from "@/components/settings/LegalScreen";

export default function TermsRoute() {
  return <LegalScreen documentName="terms" />;
}
