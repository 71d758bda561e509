declare module "street-types" {
  /** USPS Publication 28, appendix C1. Values are upper case, and some have trailing spaces. */
  const streetTypes: { suffix: string; standardAbbr: string; abbrs: string[] }[];
  export = streetTypes;
}
