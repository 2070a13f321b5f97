// A browser cannot open a TCP socket.
export const socketLibrary = null;
