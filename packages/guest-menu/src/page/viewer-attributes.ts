/** Attributes of `<model-viewer>` shared by the guest page and the app, so both light a dish alike. */
export const VIEWER_ATTRIBUTES = {
  "camera-controls": "",
  "disable-pan": "",
  "disable-tap": "",
  "camera-orbit": "0deg 55deg 105%",
  "max-camera-orbit": "auto 88deg 140%",
  "shadow-intensity": "0.8",
  "shadow-softness": "0.9",
  loading: "eager",
};
