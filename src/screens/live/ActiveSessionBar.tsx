export function ActiveSessionBar(): null {
  return null;
}
