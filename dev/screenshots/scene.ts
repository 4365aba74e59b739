import { readdir } from "node:fs/promises";
import type { Page } from "playwright-core";
import type { TEST_EMAILS } from "../test-logins";

export interface SceneContext {
  page: Page;
  serverUrl: string;
}

/** One screen in one state. Scenes run concurrently, so none may change the demo venue. */
export interface Scene {
  /** The start of the file names. */
  name: string;
  /** A demo login (default "owner"), or `null` for none. */
  login?: keyof typeof TEST_EMAILS | null;
  /** Replaces `login`: sets up the scene's own venue, and resolves to a token. */
  createSession?: (serverUrl: string) => Promise<string>;
  /** A page of the server to open instead of the app, such as "/m/demo". */
  path?: string;
  /** Leads from the first screen to the state to capture. */
  preparePage?: (context: SceneContext) => Promise<unknown>;
}

const SCENES_DIRECTORY = new URL("scenes/", import.meta.url);

/** Loads the `scenes` export of every file in the scenes directory. */
export async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of await readdir(SCENES_DIRECTORY)) {
    const module = (await import(new URL(fileName, SCENES_DIRECTORY).href)) as { scenes: Scene[] };
    scenes.push(...module.scenes);
  }
  return scenes;
}
