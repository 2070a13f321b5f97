// The Bluetooth library has no browser version.
export const createBluetoothReader = () => null;
