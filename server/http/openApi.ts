import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../../package.json';
import {OPEN} from './api';
import type {Api} from './api';

/** Describes the routes that are added after it. */
export const describeRoutes = async (api: Api): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Workout Partner',
        version,
        description: 'An error is {code, message}.',
      },
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: input => {
      const {schema, url} = jsonSchemaTransform(input);
      return {
        url,
        schema: {
          ...schema,
          security: input.route.config?.open ? [] : [{token: []}],
        },
      };
    },
  });
  api.get(
    '/openapi.json',
    {config: OPEN, schema: {summary: 'This description'}},
    () => api.swagger(),
  );
};
