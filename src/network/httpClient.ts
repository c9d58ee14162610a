import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';
import {
  ApiError,
  STATUS_OF_ERROR,
  type ErrorCode,
} from '../../domain/contract/errors';
import type {Credentials} from './Backend';
import {NoReplyError} from './failure';

const TIMEOUT_MS = 10_000;

export type HttpOptions = Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;

/** Leaves a success unparsed. A refusal is still read, for its code. */
export const AS_TEXT: AxiosRequestConfig = {
  responseType: 'text',
  transformResponse: (text, headers, status = 0) =>
    status >= 400 && headers.hasContentType(/json/) ? JSON.parse(text) : text,
};

type ErrorReply = {error?: {code: ErrorCode; message: string}} | undefined;

const sentAt = new WeakMap<object, number>();

/** Android reports its time-out as a plain network error, so the clock has to tell. */
const timedOut = ({config}: AxiosError) =>
  config?.timeout &&
  Date.now() - (sentAt.get(config) ?? Infinity) >= config.timeout;

function translate(error: AxiosError<ErrorReply>) {
  const {code, response} = error;
  // A success that is not JSON comes from a Wi-Fi portal, not from our server.
  if (!response || response.status < 400) {
    return new NoReplyError(
      code === AxiosError.ETIMEDOUT || timedOut(error) ? 'timeout' : 'offline',
    );
  }
  const refusal = response.data?.error;
  return refusal && refusal.code in STATUS_OF_ERROR
    ? new ApiError(refusal.code, refusal.message)
    : new ApiError('internal', `The server answered ${response.status}`);
}

/** An axios client that sends the session's token and throws only the app's own errors. */
export function createHttpClient(
  options: HttpOptions,
  credentials: Credentials | null,
) {
  const client = axios.create({
    ...options,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: {silentJSONParsing: false, clarifyTimeoutError: true},
    headers: credentials ? {Authorization: `Bearer ${credentials.token}`} : {},
  });
  client.interceptors.request.use(config => {
    sentAt.set(config, Date.now());
    return config;
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (axios.isCancel(error) || !axios.isAxiosError<ErrorReply>(error)) {
      throw error;
    }
    const failure = translate(error);
    if (failure.code === 'unauthorized') {
      credentials?.onRefused();
    }
    throw failure;
  });
  return client;
}
