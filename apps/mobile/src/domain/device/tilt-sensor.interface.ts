import type { Unsubscribe } from "./monitors.interface";

/** Points to the ground, in any unit. Device axes: +x right, +y up, +z out of the screen. */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

export interface TiltSensor {
  /** Never calls `listener` on a device without an accelerometer. */
  subscribe(listener: (gravity: GravityVector) => void): Unsubscribe;
}
