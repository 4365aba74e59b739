import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { smoothGravity } from "@/domain/capture/tilt.rules";
import type { GravityVector, TiltSensor } from "@/domain/device/tilt-sensor.interface";

/**
 * From Android 12, expo-sensors gets a sample about every 200 ms, and drops each one that is not
 * later than this interval. An interval of 200 ms would therefore drop up to half of them.
 */
const UPDATE_INTERVAL_MS = 100;

/** At rest, iOS reports gravity and Android reports the force that opposes it. */
const GRAVITY_SIGN = Platform.OS === "ios" ? 1 : -1;

export const accelerometerTiltSensor: TiltSensor = {
  subscribe(listener) {
    let gravity: GravityVector | undefined;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) => {
      const sample = { x: x * GRAVITY_SIGN, y: y * GRAVITY_SIGN, z: z * GRAVITY_SIGN };
      gravity = smoothGravity(gravity ?? sample, sample);
      listener(gravity);
    });
    return () => {
      subscription.remove();
    };
  },
};
