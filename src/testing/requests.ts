import { mockApi } from './renderApp';

export function listPostRequests(path: string) {
  return mockApi.history.post
    .filter(({ url }) => url === path)
    .map(({ data, headers }) => ({
      body: JSON.parse(data),
      idempotencyKey: headers?.['Idempotency-Key'],
    }));
}

export function listRequestBodies(path: string) {
  return listPostRequests(path).map(({ body }) => body);
}
