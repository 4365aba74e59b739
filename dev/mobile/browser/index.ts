// The entry point that `npm run screenshots` exports, so that layouts can be seen without a phone.
import { registerRootComponent } from "expo";
import { Appearance } from "react-native";
import { startSession } from "@/application/session";
import { createApp } from "@/createApp";
import { createBrowserServices } from "./browser-services";

// react-native-web lacks this method.
Object.assign(Appearance, { setColorScheme: () => undefined });

const { App, store, restored } = createApp(createBrowserServices(location.origin));
const token = new URLSearchParams(location.search).get("token");
if (token) void restored.then(() => store.dispatch(startSession(token)));

registerRootComponent(App);
