import type {ErrorRequestHandler} from 'express';
import {isHttpError} from 'http-errors';
import {StoreUnavailableError} from './store/types';

function describeError(error: unknown): {status: number; message: string} {
  if (error instanceof StoreUnavailableError) {
    return {status: 503, message: 'The database is unavailable. Retry later.'};
  }
  if (error instanceof URIError) {
    return {status: 400, message: 'The path has invalid percent-encoding.'};
  }
  if (!isHttpError(error) || !error.expose) {
    return {status: 500, message: 'Internal server error.'};
  }
  return error.type === 'entity.too.large'
    ? {status: 413, message: `The body exceeds ${error.limit} bytes.`}
    : error;
}

/** Responds with `{error}`. The details of a server error are only logged. */
export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const {status, message} = describeError(error);
  if (status >= 500) {
    response.err = error;
  }
  response.status(status).json({error: message});
};
