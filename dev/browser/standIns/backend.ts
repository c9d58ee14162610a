import axios, {AxiosError} from 'axios';
import {httpBackend} from '../../../src/network/httpBackend';
import {API_URL} from '../devServer';
import {device} from './device';

/** The real backend, over a line that the dev panel can cut. */
export const connectBackend = httpBackend({
  baseURL: API_URL,
  adapter: request =>
    device.online.get()
      ? axios.getAdapter('xhr')(request)
      : Promise.reject(
          new AxiosError('Offline', AxiosError.ERR_NETWORK, request),
        ),
});
