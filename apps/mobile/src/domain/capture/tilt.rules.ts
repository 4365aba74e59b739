import { TARGET_ELEVATION_DEG, type CaptureAngle, type CapturePhoto } from "@cloche/domain";
import type { GravityVector } from "@/domain/device/tilt-sensor.interface";

export const ELEVATION_TOLERANCE_DEG = 7;
const ROLL_TOLERANCE_DEG = 10;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface Tilt {
  /** The angle of the back camera's axis below the horizon. */
  elevationDeg: number;
  /** Positive when the phone is turned clockwise as the photographer sees it. */
  rollDeg: number;
}

export type TiltAdvice = "aligned" | "steeper" | "shallower" | "straighten";

/** A low-pass filter: an accelerometer also measures the hand's tremor and the tap on the shutter. */
export function smoothGravity(previous: GravityVector, sample: GravityVector): GravityVector {
  return {
    x: (previous.x + sample.x) / 2,
    y: (previous.y + sample.y) / 2,
    z: (previous.z + sample.z) / 2,
  };
}

export function computeTilt({ x, y, z }: GravityVector): Tilt {
  return {
    elevationDeg: Math.atan2(-z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
    rollDeg: Math.atan2(x, -y) * DEGREES_PER_RADIAN,
  };
}

export function getTiltAdvice({ elevationDeg, rollDeg }: Tilt, angle: CaptureAngle): TiltAdvice {
  const errorDeg = elevationDeg - TARGET_ELEVATION_DEG[angle];
  if (errorDeg < -ELEVATION_TOLERANCE_DEG) return "steeper";
  if (errorDeg > ELEVATION_TOLERANCE_DEG) return "shallower";
  return angle !== "top" && Math.abs(rollDeg) > ROLL_TOLERANCE_DEG ? "straighten" : "aligned";
}

/**
 * Returns the tilt to record with a photo. Roll is undefined for a camera that points down. Android
 * turns the photo of a sideways phone upright, which takes a quarter turn out of its roll.
 */
export function getPhotoTilt(
  tilt: Tilt | null,
  angle: CaptureAngle,
  photo: { width: number; height: number },
): Pick<CapturePhoto, "elevationDeg" | "rollDeg"> {
  if (!tilt || angle === "top") return { elevationDeg: tilt?.elevationDeg ?? null, rollDeg: null };
  const rotationDeg = photo.width > photo.height ? Math.round(tilt.rollDeg / 90) * 90 : 0;
  return { elevationDeg: tilt.elevationDeg, rollDeg: tilt.rollDeg - rotationDeg };
}
