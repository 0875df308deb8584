export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  json?: object;
  /** Sent as multipart: the fields, then the file as `photo`. */
  upload?: {uri: string; fields?: Record<string, string>};
  signal?: AbortSignal;
  /** How much of the body has left the phone, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface HttpAnswer {
  status: number;
  body: string;
}

/** Rejects when no answer came, or on abort. It has no deadline of its own. */
export type Transport = (request: HttpRequest) => Promise<HttpAnswer>;
