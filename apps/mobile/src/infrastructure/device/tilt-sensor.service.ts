import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import type { TiltSensor } from "@/domain/device/tilt-sensor.interface";

/** Android 12 needs an extra permission for intervals below 200 ms. */
const UPDATE_INTERVAL_MS = 200;

/** At rest, iOS reports gravity and Android reports the force that opposes it. */
const GRAVITY_SIGN = Platform.OS === "ios" ? 1 : -1;

export const accelerometerTiltSensor: TiltSensor = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) => {
      listener({ x: x * GRAVITY_SIGN, y: y * GRAVITY_SIGN, z: z * GRAVITY_SIGN });
    });
    return () => {
      subscription.remove();
    };
  },
};
