export const API_PORT = 8000;
export const EXPO_PORT = 8081;
export const PREVIEW_PORT = 8082;
