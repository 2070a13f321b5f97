const KEY = "session";

// A browser has no keychain.
export const vault = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
