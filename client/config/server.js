/** Where the server is. A phone build is given its address; the browser app is served by it. */
export const serverOrigin = () => process.env.EXPO_PUBLIC_SERVER_URL;
