/** What the app links to. `report` is a web page or a `mailto:` address. */
export interface SupportAddresses {
  terms: string;
  privacy: string;
  report: string;
}
