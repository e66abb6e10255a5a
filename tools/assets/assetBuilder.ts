/** Derives files from npm packages into `generated/<name>/`. */
export interface AssetBuilder {
  readonly name: string;
  /** Files and directories, relative to the project root, whose change invalidates the output. */
  readonly inputPaths: readonly string[];
  readonly build: (outputDirectory: string) => Promise<void>;
}
