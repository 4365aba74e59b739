export const FOCAL_LENGTH_35MM = 26;

export const VIEWS = [
  { angle: "front", elevationDeg: 17, azimuthDeg: 0 },
  { angle: "oblique", elevationDeg: 43, azimuthDeg: 6 },
  { angle: "top", elevationDeg: 87, azimuthDeg: -4 },
] as const;

export type View = (typeof VIEWS)[number];
