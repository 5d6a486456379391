/** Undoes a spreadsheet's number formats: "6.25E+00" gives "6.25", and "12.0" gives "12". */
export function unformatNumber(text: string): string {
  return /^\d+([.,]0+|([.,]\d+)?e[+-]?\d\d?)$/i.test(text)
    ? String(Number(text.replace(",", ".")))
    : text;
}

/** Also removes a thousands separator, as in "2,019". */
export function unformatYear(text: string): string {
  return unformatNumber(text.replace(/^(\d)[,.'\s](?=\d{3}(?:$|[.,]))/, "$1"));
}
