import {serverAddress} from './serverAddress';
import type {HttpRequest, Transport} from './transport.types';
import {transportFile} from './transportFile';

const formOf = async ({
  uri,
  fields = {},
}: NonNullable<HttpRequest['upload']>) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('photo', await transportFile(uri));
  return form;
};

/** XMLHttpRequest on iOS and in the browser alike, since fetch reports no upload progress. */
export const transport: Transport = async ({
  method,
  path,
  token,
  json,
  upload,
  signal,
  onProgress,
}) => {
  const body = upload ? await formOf(upload) : json && JSON.stringify(json);
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(`No answer to ${method} ${path}`));
    if (signal?.aborted) {
      return fail();
    }
    const xhr = new XMLHttpRequest();
    xhr.open(method, serverAddress + path);
    if (token) {
      xhr.setRequestHeader('Authorization', `Bearer ${token}`);
    }
    if (json) {
      xhr.setRequestHeader('Content-Type', 'application/json');
    }
    if (upload) {
      xhr.upload.onprogress = ({loaded, total}) =>
        onProgress?.(total > 0 ? loaded / total : 0);
    }
    xhr.onload = () => resolve({status: xhr.status, body: xhr.responseText});
    xhr.onerror = xhr.onabort = xhr.ontimeout = fail;
    signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
};
