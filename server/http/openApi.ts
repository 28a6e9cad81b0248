import swagger from '@fastify/swagger';
import type {Api} from '@skyperch/server/http/api';
import serverPackage from '@skyperch/server/package.json' with {type: 'json'};
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

/** Serves an OpenAPI document generated from the zod schemas of all routes that are added after this call. */
export async function addOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Skyperch', version: serverPackage.version},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
      security: [{}, {accessToken: []}],
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', {schema: {hide: true}}, () => api.swagger());
}
