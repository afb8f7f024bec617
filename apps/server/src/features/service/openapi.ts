import {
  endpointGroups,
  errorStatuses,
  type Access,
  type Endpoint,
  type Schema,
} from '@hand-me-down/contract';

interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

const accessNotes: Record<Access, string> = {
  public: 'Needs no session.',
  'signed-in': 'Needs a session. A suspended parent may call it.',
  'good-standing': 'Needs a session. A suspended parent gets 403 `account_restricted`.',
};

function jsonSchema({ joi }: Schema<unknown>): JsonSchema {
  return joi['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

const json = (schema: unknown): object => ({ 'application/json': { schema } });

/** OpenAPI has no wildcard, so `*` appears as `{path}`. */
function parameters(place: 'path' | 'query', schema?: Schema<object>): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name: name === '*' ? 'path' : name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload, form }: Endpoint): object | undefined {
  if (upload) return { required: true, content: { 'image/*': {} } };
  const schema = body && jsonSchema(body);
  const content = form ? { 'application/x-www-form-urlencoded': { schema } } : json(schema);
  return schema && { required: !!schema.required?.length, content };
}

function success({ response, produces }: Endpoint): object {
  if (response) return { 200: { description: 'Done', content: json(jsonSchema(response)) } };
  if (produces) return { 200: { description: 'Done', content: { [produces]: {} } } };
  return { 204: { description: 'Done' } };
}

function operation(name: string, group: string, endpoint: Endpoint): object {
  const retry = endpoint.once ? 'Do not retry it automatically.' : 'Safe to retry.';
  return {
    operationId: name,
    tags: [group],
    summary: endpoint.summary,
    description: `${accessNotes[endpoint.access]} ${retry}`,
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    parameters: [...parameters('path', endpoint.params), ...parameters('query', endpoint.query)],
    requestBody: requestBody(endpoint),
    responses: { ...success(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

const refusal = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {
      enum: Object.keys(errorStatuses),
      description: Object.entries(errorStatuses)
        .map(([code, status]) => `${code} (${status})`)
        .join(', '),
    },
    message: { type: 'string', description: 'Fit to show a parent' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [group, members] of Object.entries(endpointGroups)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(members)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}').replace('*', '{path}');
      (paths[path] ??= {})[endpoint.method.toLowerCase()] = operation(name, group, endpoint);
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hand-Me-Down', version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refused',
          content: json({ type: 'object', required: ['error'], properties: { error: refusal } }),
        },
      },
    },
  };
}
