type SendRequest = () => Promise<Response>;
export type Interceptor = (sendRequest: SendRequest) => Promise<Response>;

export const failRequest: Interceptor = () => Promise.reject(new TypeError('network is down'));

/** Lets the server commit the request, then loses its response. */
export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  return failRequest(sendRequest);
};

/** One phone's `fetch`. Patterns are matched against request lines such as `GET /v1/searches`. */
export class FaultyNetwork {
  /** Handles each request that no `interceptNext` pattern matches. */
  defaultInterceptor: Interceptor | null = null;
  /** Once set, collects what the server answers, whether or not the phone receives it. */
  responseBodies: string[] | null = null;
  readonly requestLines: string[] = [];
  private readonly interceptorsByPattern = new Map<RegExp, Interceptor>();

  readonly fetch = (url: string, init: RequestInit) => {
    const requestLine = `${init.method} ${new URL(url).pathname}`;
    this.requestLines.push(requestLine);
    const pattern = [...this.interceptorsByPattern.keys()].find((key) => key.test(requestLine));
    const interceptor = this.interceptorsByPattern.get(pattern) ?? this.defaultInterceptor;
    this.interceptorsByPattern.delete(pattern);

    const sendRequest = async () => {
      const response = await fetch(url, init);
      this.responseBodies?.push(await response.clone().text());
      return response;
    };
    return interceptor ? interceptor(sendRequest) : sendRequest();
  };

  interceptNext(pattern: RegExp, interceptor: Interceptor) {
    this.interceptorsByPattern.set(pattern, interceptor);
  }

  /** Runs `operation` after the server has answered, and before the phone receives the answer. */
  runBeforeNextResponse(pattern: RegExp, operation: () => unknown) {
    this.interceptNext(pattern, async (sendRequest) => {
      const response = await sendRequest();
      await operation();
      return response;
    });
  }

  /** Resolves once the server has answered. The phone never receives that answer. */
  withholdNextResponse(pattern: RegExp) {
    return new Promise<void>((resolve) => {
      this.runBeforeNextResponse(pattern, () => new Promise(() => resolve()));
    });
  }

  /** Returns the lines of the requests sent during `operation`. */
  async recordRequests(operation: () => Promise<unknown>) {
    const startIndex = this.requestLines.length;
    await operation();
    return this.requestLines.slice(startIndex);
  }
}
