import type { Unsubscribe } from "@/domain/device/monitors.interface";

/** Stands in for `NetworkMonitor`, `ForegroundMonitor` and `TiltSensor`. */
export class FakeMonitor<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.value);
    return () => {
      this.listeners.delete(listener);
    };
  }

  getValue(): Value {
    return this.value;
  }

  setValue(value: Value): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}
