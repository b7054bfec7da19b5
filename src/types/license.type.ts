export interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package has no licence file. */
  text: string;
}
