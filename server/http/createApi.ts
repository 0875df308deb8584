import {MAX_JSON_BYTES, MINUTE_MS, Refusal} from '@workout-partner/domain';
import fastify, {LogController, errorCodes} from 'fastify';
import type {FastifyError} from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {z} from 'zod';
import type {Api} from './api';
import {answerError, invalidInput} from './errors';

export interface HttpOptions {
  logLevel: string;
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
}

// Only what cannot hold a token or a user's text: a database error's detail quotes rows.
const LOG_SERIALIZERS = {
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};

export const createApi = ({logLevel, trustProxy}: HttpOptions): Api => {
  const api = fastify({
    logger: {level: logLevel, serializers: LOG_SERIALIZERS},
    logController: new LogController({disableRequestLogging: true}),
    trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: MINUTE_MS,
    requestTimeout: 5 * MINUTE_MS,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler<z.ZodType>(
    ({schema, httpPart = 'request'}) =>
      input => {
        const {data, error} = schema.safeParse(input);
        return error ? {error: invalidInput(error, httpPart)} : {value: data};
      },
  );
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route');
  });

  // Many clients label every POST as JSON, with a body or without.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
  // Others label a POST without a body as a form, or as text.
  api.addContentTypeParser('*', ({headers}, _body, done) =>
    done(
      headers['content-length'] === '0'
        ? null
        : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(),
    ),
  );

  api.addHook('onResponse', (request, reply, done) => {
    const {method, routeOptions} = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
  return api;
};
