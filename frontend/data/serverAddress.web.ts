/** The server that sent the page also has the downloads. */
export const serverAddress: string | undefined = window.location.origin;
