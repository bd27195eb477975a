// The package re-exports the types of `@tensorflow/tfjs-core`, which it bundles and does not install.
declare module '@energetic-ai/core' {
  export function ready(): Promise<void>;
}
