import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ERROR_MESSAGES } from '../../constants/errorMessages';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORIES = ['functions/src'];
const APP_DIRECTORIES = [
  'api',
  'components',
  'contexts',
  'hooks',
  'navigation',
  'screens',
  'services',
  'stores',
  'utils',
];

/** Matches the source text in which each kebab-case string literal is an `errorCode`. */
const ERROR_CODE_CONTEXT =
  /(?:errorCode|failureCode): '.*?'|createCodedError\(\s*'.*?'|_ERROR_CODES = \{[^}]*\}/g;
const KEBAB_CASE_LITERAL = /(?<=')[a-z]+(?:-[a-z]+)*(?=')/g;

function readSource(directories) {
  return directories
    .map((directory) => path.join(ROOT_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((fileName) => path.join(directory, fileName)),
    )
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function findErrorCodes(directories) {
  return readSource(directories).match(ERROR_CODE_CONTEXT).join('\n').match(KEBAB_CASE_LITERAL);
}

test.each([
  ['server', SERVER_DIRECTORIES, 'item-not-found'],
  ['app', APP_DIRECTORIES, 'listener-timeout'],
])('every errorCode literal in the %s has a message', (_name, directories, knownErrorCode) => {
  const errorCodes = findErrorCodes(directories);

  expect(errorCodes).toContain(knownErrorCode);
  expect(errorCodes.filter((errorCode) => !ERROR_MESSAGES[errorCode])).toEqual([]);
});

test('every message belongs to an errorCode in the source', () => {
  const source = readSource([...SERVER_DIRECTORIES, ...APP_DIRECTORIES]);

  const unusedCodes = Object.keys(ERROR_MESSAGES).filter((code) => !source.includes(`'${code}'`));

  expect(unusedCodes).toEqual([]);
});
