/** Keeps plans and floors apart by name. */

/** The name itself if nothing has it, and otherwise the first free one of "Name (2)", "Name (3)" and so on. */
export function distinctName(name: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map((other) => other.name));
  let candidate = name;
  for (let number = 2; taken.has(candidate); number++) candidate = `${name} (${number})`;
  return candidate;
}
