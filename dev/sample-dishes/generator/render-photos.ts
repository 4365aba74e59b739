import {
  Color,
  DirectionalLight,
  Fog,
  Group,
  MathUtils,
  NeutralToneMapping,
  PMREMGenerator,
  PerspectiveCamera,
  Scene,
  Vector3,
  WebGLRenderer,
  Box3,
  type Object3D,
} from "three";
import { RoomEnvironment } from "three/addons/environments/RoomEnvironment.js";
import { GOLDEN_ANGLE } from "./garnishes";
import { FOCAL_LENGTH_35MM, VIEWS, type View } from "./views";

const WIDTH = 1200;
const HEIGHT = 1600;
const FOCAL_LENGTH_PX = (FOCAL_LENGTH_35MM * Math.hypot(WIDTH, HEIGHT)) / 43.267;
const FRAME_COVERAGE = 0.76;
const BACKGROUND_COLOR = 0xcfc4b6;

/** Passes differ in light directions and subpixel offset; their mean has soft shadows and edges. */
const PASS_COUNT = 4;
const WINDOW_LIGHT_COUNT = 4;
const SKY_LIGHT_COUNT = 5;

function createLight(color: number, intensity: number, direction: Vector3): DirectionalLight {
  const light = new DirectionalLight(color, intensity);
  light.position.copy(direction).setLength(60);
  light.castShadow = true;
  light.shadow.mapSize.setScalar(768);
  light.shadow.radius = 4;
  light.shadow.normalBias = 0.1;
  light.shadow.bias = -0.001;
  Object.assign(light.shadow.camera, {
    left: -19,
    right: 19,
    top: 19,
    bottom: -19,
    near: 30,
    far: 130,
  });
  return light;
}

function createLights(passIndex: number): Group {
  const lights = new Group();
  for (let index = 0; index < WINDOW_LIGHT_COUNT; index++) {
    const sampleIndex = index * PASS_COUNT + passIndex;
    const spread = 0.34 * Math.sqrt((sampleIndex + 0.5) / (WINDOW_LIGHT_COUNT * PASS_COUNT));
    const angle = sampleIndex * GOLDEN_ANGLE;
    const direction = new Vector3().setFromSphericalCoords(
      1,
      0.85 + spread * Math.sin(angle) * 0.7,
      -1.25 + spread * Math.cos(angle),
    );
    lights.add(createLight(0xfff3e2, 2.1 / WINDOW_LIGHT_COUNT, direction));
  }
  for (let index = 0; index < SKY_LIGHT_COUNT; index++) {
    const sampleIndex = index * PASS_COUNT + passIndex;
    const polarAngle = Math.acos(1 - (0.75 * (sampleIndex + 0.5)) / (SKY_LIGHT_COUNT * PASS_COUNT));
    const direction = new Vector3().setFromSphericalCoords(
      1,
      polarAngle,
      sampleIndex * GOLDEN_ANGLE,
    );
    lights.add(createLight(0xf4f6ff, 1.6 / SKY_LIGHT_COUNT, direction));
  }
  return lights;
}

function createCamera(dish: Object3D, view: View): PerspectiveCamera {
  const size = new Box3().setFromObject(dish).getSize(new Vector3());
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(HEIGHT / 2 / FOCAL_LENGTH_PX));
  const camera = new PerspectiveCamera(fieldOfView, WIDTH / HEIGHT, 5, 500);
  const target = new Vector3(0, size.y * 0.35, 0);
  camera.position
    .setFromSphericalCoords(
      (size.x * FOCAL_LENGTH_PX) / (WIDTH * FRAME_COVERAGE),
      MathUtils.degToRad(90 - view.elevationDeg),
      MathUtils.degToRad(view.azimuthDeg),
    )
    .add(target);
  camera.lookAt(target);
  return camera;
}

/** Renders the dish on the table, and returns a PNG data URL for each of `VIEWS`. */
export function renderPhotos(dish: Object3D, table: Object3D): { view: View; dataUrl: string }[] {
  const renderer = new WebGLRenderer();
  renderer.setSize(WIDTH, HEIGHT);
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;
  renderer.shadowMap.autoUpdate = false;

  const scene = new Scene().add(dish, table);
  scene.background = new Color(BACKGROUND_COLOR);
  scene.fog = new Fog(BACKGROUND_COLOR, 70, 300);
  scene.environment = new PMREMGenerator(renderer).fromScene(
    new RoomEnvironment(),
    0.03,
    0.1,
    100,
    { size: 64 },
  ).texture;
  scene.environmentIntensity = 0.25;

  const photos = VIEWS.map((view) => ({
    view,
    camera: createCamera(dish, view),
    canvas: Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT }),
  }));
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    const lights = createLights(passIndex);
    scene.add(lights);
    renderer.shadowMap.needsUpdate = true;
    const jitterAngle = 0.46 + (passIndex * 2 * Math.PI) / PASS_COUNT;
    for (const { camera, canvas } of photos) {
      camera.setViewOffset(
        WIDTH,
        HEIGHT,
        Math.cos(jitterAngle) * 0.45,
        Math.sin(jitterAngle) * 0.45,
        WIDTH,
        HEIGHT,
      );
      renderer.render(scene, camera);
      const context = canvas.getContext("2d");
      if (!context) throw new Error("The browser provides no 2D canvas context");
      context.globalAlpha = 1 / (passIndex + 1);
      context.drawImage(renderer.domElement, 0, 0);
    }
    scene.remove(lights);
  }
  return photos.map(({ view, canvas }) => ({ view, dataUrl: canvas.toDataURL() }));
}
