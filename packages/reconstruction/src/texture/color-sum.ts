import type { Vector3 } from "../geometry/vector";

/** A weighted sum of colours. */
export class ColorSum {
  private red = 0;
  private green = 0;
  private blue = 0;
  weight = 0;

  addColor(color: Vector3, weight: number): void {
    this.red += weight * color[0];
    this.green += weight * color[1];
    this.blue += weight * color[2];
    this.weight += weight;
  }

  /** Black if nothing was added. */
  getMean(): Vector3 {
    const scale = this.weight > 0 ? 1 / this.weight : 0;
    return [scale * this.red, scale * this.green, scale * this.blue];
  }
}
