import { format } from 'node:util';

const loggedProblems = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => {
    loggedProblems.push(new Error(`console.${methodName} was called: ${format(...values)}`));
  };
}

function assertNoProblemLogged() {
  const [firstProblem] = loggedProblems.splice(0);
  if (firstProblem) throw firstProblem;
}

afterEach(assertNoProblemLogged);
afterAll(assertNoProblemLogged);
