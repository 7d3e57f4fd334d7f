// A native call takes effect some time after it is made, answers later still, and answers with objects of its own.

export type Pause = () => Promise<unknown>;

/** Waits through a varying number of turns, so calls made together finish in a mixed order that is the same in every run. */
export function unevenPause(turn: Pause): Pause {
  let calls = 0;
  return async () => {
    for (let turns = (++calls * 7) % 5; turns > 0; turns--) await turn();
  };
}

export const answerLate =
  (call, pause: Pause) =>
  async (...args) => {
    await pause();
    const answer = JSON.stringify(await call(...args));
    await pause();
    return answer && JSON.parse(answer);
  };

/** The module, with each function that matches answering late. */
export const answeringLate = <Module extends object>(module: Module, pause: Pause, names = /Async$/): Module =>
  Object.fromEntries(Object.entries(module).map(([name, value]) => [name, names.test(name) ? answerLate(value, pause) : value])) as Module;
