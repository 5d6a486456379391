import { createContext } from "react";
import type { AppServices } from "@/services/app-services";
import type { AppRuntime } from "@/store/app-runtime";
import { useRequiredContext } from "./use-required-context";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, "RuntimeContext");
}

export function useServices(): AppServices {
  return useRuntime().services;
}
