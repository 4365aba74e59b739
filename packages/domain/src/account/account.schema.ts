import { z } from "zod";
import { LIMITS } from "../common/limits";
import { createRequiredTextSchema } from "../common/scalar.schema";

export const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(LIMITS.passwordLength, "This password is too long");

export const displayNameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter your name");
