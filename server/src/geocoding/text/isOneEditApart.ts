/** True if one insertion, deletion, substitution or adjacent transposition turns `a` into `b`. */
export function isOneEditApart(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let index = 0;
  while (a[index] === b[index]) index += 1;
  if (a.length < b.length) return a.slice(index) === b.slice(index + 1);
  if (a.length > b.length) return a.slice(index + 1) === b.slice(index);
  const isTransposed = a[index] === b[index + 1] && a[index + 1] === b[index];
  const restIndex = index + (isTransposed ? 2 : 1);
  return a.slice(restIndex) === b.slice(restIndex);
}
