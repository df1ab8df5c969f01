import { ENDPOINTS, jpegSchema, type Endpoint } from '@milestones/protocol/api/endpoints';
import { PROBLEM_STATUS, problemSchema } from '@milestones/protocol/api/problem';
import { z } from 'zod';

const jsonSchema = (schema: z.ZodType): object => z.toJSONSchema(schema, { io: 'input' });

const content = (schema: z.ZodType): object =>
  schema === jpegSchema ? { 'image/jpeg': {} } : { 'application/json': { schema: jsonSchema(schema) } };

const parameters = (place: 'path' | 'query', schema?: z.ZodObject): object[] =>
  Object.entries<z.ZodType>(schema?.shape ?? {}).map(([name, value]) => ({
    name,
    in: place,
    required: place === 'path',
    schema: jsonSchema(value),
  }));

const operation = (operationId: string, endpoint: Endpoint): object => ({
  operationId,
  summary: endpoint.summary,
  security: endpoint.signedIn ? [{ session: [] }] : [],
  parameters: [...parameters('path', endpoint.params), ...parameters('query', endpoint.query)],
  requestBody: endpoint.body && { required: true, content: content(endpoint.body) },
  responses: {
    200: { description: 'Done', content: content(endpoint.reply) },
    default: { $ref: '#/components/responses/Problem' },
  },
});

export function openApiDocument(version: string): object {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  const statuses = Object.entries(PROBLEM_STATUS).map(([code, status]) => `${status} \`${code}\``);
  return {
    openapi: '3.1.0',
    info: { title: 'Milestones sync', version, description: 'Request bodies may be plain or gzipped.' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Problem: { description: statuses.join(', '), content: content(problemSchema) } },
    },
  };
}
