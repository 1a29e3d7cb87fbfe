// The web build is served by the API itself.

export const API_URL: string = window.location.origin;
