export const ASKS_FOR_SERVER = false;

export const serverOrigin = () => window.location.origin;
