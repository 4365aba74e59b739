import { quat, vec3 } from "gl-matrix";
import { createCamera, type Camera } from "../geometry/camera";
import {
  addScaledVector,
  addVectors,
  getDotProduct,
  normalizeVector,
  scaleVector,
  type Vector3,
} from "../geometry/vector";

function mapCameraVectors(camera: Camera, rotateVector: (vector: Vector3) => Vector3): Camera {
  return createCamera({
    ...camera,
    position: rotateVector(camera.position),
    right: rotateVector(camera.right),
    down: rotateVector(camera.down),
    forward: rotateVector(camera.forward),
  });
}

/** Rotates `camera` about the origin. `rotationVector` is the axis times the angle in radians. */
export function orbitCamera(camera: Camera, rotationVector: Vector3): Camera {
  const axis = normalizeVector(rotationVector);
  const rotation = quat.setAxisAngle([0, 0, 0, 1], axis, vec3.length(rotationVector));
  return mapCameraVectors(
    camera,
    (vector) => vec3.transformQuat([0, 0, 0], vector, rotation) as Vector3,
  );
}

export function translateCamera(camera: Camera, offset: Vector3): Camera {
  return createCamera({ ...camera, position: addVectors(camera.position, offset) });
}

/** Scales the focal length and the depth of the origin, so that the dish keeps its image size. */
export function dollyZoomCamera(camera: Camera, scale: number): Camera {
  const originDepth = -getDotProduct(camera.position, camera.forward);
  return createCamera({
    ...camera,
    focalLengthPx: camera.focalLengthPx * scale,
    position: addScaledVector(camera.position, camera.forward, originDepth * (1 - scale)),
  });
}

/** Returns the camera that stands relative to `newReference` as `camera` does to `reference`. */
export function transferCamera(camera: Camera, reference: Camera, newReference: Camera): Camera {
  const zoom = newReference.focalLengthPx / reference.focalLengthPx;
  return mapCameraVectors(dollyZoomCamera(camera, zoom), (vector) =>
    (["right", "down", "forward"] as const)
      .map((axis) => scaleVector(newReference[axis], getDotProduct(vector, reference[axis])))
      .reduce(addVectors),
  );
}
