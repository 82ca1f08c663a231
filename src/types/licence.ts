/** The licence of a library or font that ships in the app. */
export interface Licence {
  name: string;
  /** The SPDX identifier, such as "MIT". */
  spdxId: string;
  text: string;
}
