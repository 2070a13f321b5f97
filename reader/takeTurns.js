/** Gives `inTurn(work)`, which runs each piece of work after the last has ended. */
export function takeTurns() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = Promise.allSettled([result]);
    return result;
  };
}
