// Metro resolves an imported asset to a module reference that `Asset.fromModule` accepts.

declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const asset: number;
  export default asset;
}

declare module '*.bin' {
  const asset: number;
  export default asset;
}
