export function required<Value>(value: Value | null, what: string): Value {
  if (value === null) throw new Error(`This part of the app needs ${what}`);
  return value;
}
