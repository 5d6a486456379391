import { createContext } from "react";
import type { EditorSession } from "@/store/entries/editor-session";
import { useRequiredContext } from "./use-required-context";

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  return useRequiredContext(EditorSessionContext, "EditorSessionContext");
}
