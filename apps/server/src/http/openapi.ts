import swagger, { type SwaggerTransform } from "@fastify/swagger";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

const venueHeadersSchema = z.object({ "X-Venue-Id": z.uuid() });
const writeHeadersSchema = venueHeadersSchema.extend({ "Idempotency-Key": z.uuid().optional() });
const fileBodySchema = z.object({ file: z.file() });

/** Adds what `config` declares: security, the venue headers and a multipart body. */
const describeRoute: SwaggerTransform = (input) => {
  const { access, isVenueWrite, acceptsFile } = input.route.config ?? {};
  const schema: FastifySchema = {
    ...input.schema,
    security: access === "public" ? [] : [{ bearerToken: [] }],
  };
  if (access !== "public" && access !== "user") {
    schema.description = `Requires the permission \`${access}\`.`;
    schema.headers = isVenueWrite ? writeHeadersSchema : venueHeadersSchema;
  }
  if (acceptsFile) {
    schema.consumes = ["multipart/form-data"];
    schema.body = fileBodySchema;
  }
  return jsonSchemaTransform({ ...input, schema });
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Cloche API", version: "1.1.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  app.get(
    "/openapi.json",
    { config: { access: "public" }, schema: { summary: "Get this document" } },
    () => app.swagger(),
  );
}
