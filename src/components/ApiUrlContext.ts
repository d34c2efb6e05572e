import { createContext, use } from 'react';

export const ApiUrlContext = createContext('');

/** Returns a function that makes the API's root-relative media and avatar paths absolute. */
export function useResolveUrl(): (path: string) => string {
  const apiUrl = use(ApiUrlContext);
  return (path) => (path.startsWith('/') ? apiUrl + path : path);
}
