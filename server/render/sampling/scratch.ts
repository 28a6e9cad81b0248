// A thread reuses its large arrays from task to task. Fresh ones cost page faults, and pile up until the next collection.
const arrays: Float32Array[] = [];
let borrowed = 0;

/** Holds stale values, and is the caller's until the task ends. */
export function borrowFloats(length: number): Float32Array {
  if (borrowed === arrays.length || arrays[borrowed].length < length) arrays[borrowed] = new Float32Array(length);
  return arrays[borrowed++].subarray(0, length);
}

export function returnBorrowedFloats(): void {
  borrowed = 0;
}
