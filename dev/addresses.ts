export const SERVER_PORT = 3000;
export const APP_PORT = 8081;

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const APP_ORIGINS = [APP_URL, `http://127.0.0.1:${APP_PORT}`];
