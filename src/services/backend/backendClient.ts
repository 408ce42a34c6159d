export interface BackendClient {
  baseUrl: string;
}

export function createBackendClient(baseUrl: string): BackendClient {
  return {baseUrl};
}
