/** Makes calls run in turn. Each caller gets its own outcome, and a failure does not stop the next. */
export function oneAtATime<Arguments extends unknown[], Result>(
  task: (...parameters: Arguments) => Promise<Result>,
): (...parameters: Arguments) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (...parameters) => {
    const run = (): Promise<Result> => task(...parameters);
    const outcome = last.then(run, run);
    last = outcome;
    return outcome;
  };
}
