import { registerRootComponent } from "expo";
import { PalatebookApp } from "@/PalatebookApp";
import { createDeviceServices } from "@/services/device-services";

const services = createDeviceServices();

registerRootComponent(function ReleaseRoot() {
  return <PalatebookApp services={services} />;
});
