import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { CAPTURE_ANGLES, dishWidthCmSchema } from "@cloche/domain";
import { StartupError } from "@cloche/server/config";

const USAGE =
  "Usage: npm run dev:add-dish -- <front> <oblique> <top> --width-cm <number> [--name <text>]";

const OPTIONS = {
  "width-cm": { type: "string", default: "" },
  name: { type: "string", default: "My dish" },
} as const;

export interface DishArguments {
  /** Absolute paths of the front, oblique and top photos. */
  photoPaths: string[];
  dishWidthCm: number;
  name: string;
}

function readArguments(args: string[], workingDirectory: string): DishArguments {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (positionals.length !== CAPTURE_ANGLES.length) {
    throw new TypeError(`Expected ${CAPTURE_ANGLES.length} photo paths, got ${positionals.length}`);
  }
  const width = dishWidthCmSchema.safeParse(Number(values["width-cm"].replace(",", ".")));
  if (!width.success) {
    const { minValue, maxValue } = dishWidthCmSchema;
    throw new TypeError(
      `--width-cm must be a number from ${minValue} to ${maxValue}, got "${values["width-cm"]}"`,
    );
  }
  return {
    photoPaths: positionals.map((photoPath) => resolve(workingDirectory, photoPath)),
    dishWidthCm: width.data,
    name: values.name,
  };
}

/** @throws StartupError with the cause and the usage line. */
export function parseDishArguments(args: string[], workingDirectory: string): DishArguments {
  try {
    return readArguments(args, workingDirectory);
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new StartupError(`${error.message}\n${USAGE}`, { cause: error });
  }
}
