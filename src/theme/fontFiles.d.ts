// Metro turns an imported font into an asset that expo-font can load.
declare module '*.otf' {
  const asset: number;
  export = asset;
}
declare module '*.woff2' {
  const asset: string;
  export = asset;
}
