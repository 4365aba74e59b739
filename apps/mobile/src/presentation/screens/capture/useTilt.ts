import { useEffect, useState } from "react";
import { useServices } from "@/application/services/useServices";
import { computeTilt, type Tilt } from "@/domain/capture/tilt.rules";

/** Returns the phone's current tilt, or `null` without a reading. */
export function useTilt(): Tilt | null {
  const { tiltSensor } = useServices();
  const [tilt, setTilt] = useState<Tilt | null>(null);
  useEffect(() => tiltSensor.subscribe((gravity) => setTilt(computeTilt(gravity))), [tiltSensor]);
  return tilt;
}
