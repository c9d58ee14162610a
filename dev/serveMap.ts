import express, {type RequestHandler} from 'express';
import {prepareMap} from '../map/build/prepareMap';

/** Serves the map's folder. Only requests for the map wait for it to be built. */
export function serveMap(
  dataFolder: string | null,
  log: (line: string) => void,
): RequestHandler {
  const files = prepareMap({dataFolder, log}).then(
    ({folder, stop}) => {
      process.once('exit', stop);
      return express.static(folder);
    },
    (error: Error) =>
      log(
        `The map could not be built, so the app will show lists. ${error.message}`,
      ),
  );
  return async (request, response, next) => {
    const serve = await files;
    return serve ? serve(request, response, next) : next();
  };
}
