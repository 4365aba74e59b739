// Lets worker threads load the TypeScript source as ES modules. With `--import tsx`, Node 20 gives
// them CommonJS instead, in which every call across modules is slower: a job takes twice as long.
import { register } from "tsx/esm/api";

register();
