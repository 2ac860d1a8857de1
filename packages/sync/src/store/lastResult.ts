/** Gives the same result until an argument is another object, so that screens are not drawn again for nothing. */
export function keepingLastResult<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((arg, at) => arg !== args[at])) last = { args, result: compute(...args) };
    return last.result;
  };
}
