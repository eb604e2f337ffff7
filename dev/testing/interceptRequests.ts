import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

type RequestHandler = (
  config: AxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

interface RequestInterceptor {
  /** The path of each request so far. */
  paths: string[];
  /** Routes later requests through `handler`, or straight to the server if it is null. */
  setHandler: (handler: RequestHandler | null) => void;
}

/** Intercepts the requests of every API client that a test in the enclosing scope creates. */
export function setUpRequestInterceptor(): RequestInterceptor {
  const { request } = axios.Axios.prototype;
  const paths: string[] = [];
  let currentHandler: RequestHandler | null = null;

  beforeEach(() => {
    paths.length = 0;
    currentHandler = null;
    axios.Axios.prototype.request = function interceptRequest(
      this: unknown,
      config: AxiosRequestConfig,
    ) {
      const sendRequest = (): Promise<AxiosResponse> =>
        request.call(this, config) as Promise<AxiosResponse>;
      paths.push(config.url ?? '');
      return currentHandler
        ? currentHandler(config, sendRequest)
        : sendRequest();
    } as typeof request;
  });
  afterEach(() => {
    axios.Axios.prototype.request = request;
  });

  return {
    paths,
    setHandler(handler) {
      currentHandler = handler;
    },
  };
}

export const failWithTimeout: RequestHandler = () =>
  Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT));

export const failWithNetworkError: RequestHandler = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

export const stallRequest: RequestHandler = () => new Promise(() => {});
