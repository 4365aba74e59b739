import { z } from "zod";
import { LANGUAGES } from "./language.rules";

export const languageSchema = z.enum(LANGUAGES);
