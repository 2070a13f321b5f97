// On a phone, a gesture that has become active already keeps the scroll view still.
export function useScrollLock() {}
