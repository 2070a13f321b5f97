// On a phone, a gesture that has become active already keeps scroll views still and cancels presses.

export function useScrollLock() {}

export function swallowClick() {}
