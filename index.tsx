import { registerRootComponent } from "expo";
import { PalatebookApp } from "@/PalatebookApp";
import { createDeviceServices } from "@/services/device-services";
import { createAppRuntime } from "@/store/app-runtime";

const runtime = createAppRuntime(createDeviceServices());

registerRootComponent(function ReleaseRoot() {
  return <PalatebookApp runtime={runtime} />;
});
