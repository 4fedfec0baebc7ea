/** Whether a label is a bare number or code, such as 6 or A2, which reads as "Table 6". A name such as Patio does not. */
export function isDiningTableCode(label: string): boolean {
  return /^[A-Z]?-?\d*[A-Z]?$/i.test(label);
}
