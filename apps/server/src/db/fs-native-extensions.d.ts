// 1.6.0 has types of its own, but crashes Node 20 at import.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
