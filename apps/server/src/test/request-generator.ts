import { randomUUID } from "node:crypto";
import type { Endpoint } from "@cloche/domain";
import { z } from "zod";
import { FIELD_VALUES } from "./route-fixtures";

const REQUEST_PARTS = ["params", "query", "body"];
const REFERENCE_FIELD = /^(id|url)s?$|(Id|Url)s?$/;
const VALUES_BY_FORMAT = { date: "2030-01-01", "date-time": "2030-01-01T12:00:00Z" };

function toJsonSchema(schema) {
  return z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
}

function findReference(records, fieldName) {
  const name = fieldName.replace(/s$/, "");
  const key = Object.keys(records).find((key) => name.toLowerCase().endsWith(key.toLowerCase()));
  return records[name] ?? records[key];
}

/** Returns the record that a path addresses: `categoryId` for `/categories/:id`. */
function findPathRecord(records, path) {
  const collection = /([\w-]+)\/:id\b/.exec(path)?.[1] ?? path.split("/")[1];
  return records[`${collection.replace(/ies$/, "y").replace(/s$/, "")}Id`];
}

/** Returns the smallest valid value that still sets every ID and URL field. */
function generateValue(schema, fieldName, records) {
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return generateValue(alternative, fieldName, records);
  if (fieldName in FIELD_VALUES) return FIELD_VALUES[fieldName];
  if ("const" in schema || schema.enum) return schema.enum?.[0] ?? schema.const;

  switch ([schema.type].flat()[0]) {
    case "object":
      if (schema.propertyNames?.enum) return { [schema.propertyNames.enum[0]]: "Text" };
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => schema.required?.includes(name) || REFERENCE_FIELD.test(name))
          .map(([name, property]) => [name, generateValue(property, name, records)]),
      );
    case "array":
      return Array.from({ length: schema.minItems || 1 }, () =>
        generateValue(schema.items, fieldName, records),
      );
    case "string":
      if (REFERENCE_FIELD.test(fieldName)) return findReference(records, fieldName) ?? randomUUID();
      return VALUES_BY_FORMAT[schema.format] ?? "Text".padEnd(schema.minLength ?? 0, "x");
    case "boolean":
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

/** Returns `{ params, query, body }` of a valid request that refers to `records`. */
export function generateRequest(endpoint: Endpoint, records, fixture = {}) {
  const request = {};
  for (const part of REQUEST_PARTS.filter((part) => endpoint[part])) {
    const value = generateValue(toJsonSchema(endpoint[part]), part, records);
    if (part === "params" && value.id)
      value.id = findPathRecord(records, endpoint.path) ?? value.id;
    request[part] = { ...value, ...fixture[part] };
  }
  return request;
}

/** Returns a copy of `value` for each replacement of each field, at any depth, with that one replaced. */
function replaceEachField(value, listReplacements) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [...listReplacements(child), ...replaceEachField(child, listReplacements)].map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}

/** Returns a copy of `request` for each ID or URL in it, with that one taken from `foreignRecords`. */
export function listCrossVenueRequests(endpoint: Endpoint, request, records, foreignRecords) {
  return replaceEachField(request, (value) => {
    const key = Object.keys(records).find((key) => records[key] === value);
    if (key) return [foreignRecords[key]];
    // The ID of a record to create: try the one that the other venue already uses.
    return z.uuid().safeParse(value).success
      ? [findPathRecord(foreignRecords, endpoint.path) ?? []].flat()
      : [];
  });
}

/** Returns a copy of `request` for each of `values` in each of its fields, optional ones included. */
export function listCorruptedRequests(endpoint: Endpoint, request, values) {
  return Object.entries(request).flatMap(([part, value]) => {
    const fieldNames = Object.keys(toJsonSchema(endpoint[part]).properties ?? {});
    const allFields = {
      ...Object.fromEntries(fieldNames.map((name) => [name, undefined])),
      ...value,
    };
    return replaceEachField(allFields, () => values).map((fields) => ({
      ...request,
      [part]: fields,
    }));
  });
}
