import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { checkFile } from './checkFile';

/** Returns one entry for each file that an expected.json in or below `directory` describes. */
function listEntries(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => basename(relativePath) === 'expected.json')
    .map((relativePath) => join(directory, relativePath))
    .flatMap((expectedPath) =>
      Object.entries(JSON.parse(readFileSync(expectedPath, 'utf8'))).map(
        ([fileName, expected]) => ({ path: join(dirname(expectedPath), fileName), expected }),
      ),
    );
}

/** Returns true when `directory` describes at least one file and every file passes. */
function checkCorpus(directory) {
  const entries = listEntries(directory);
  if (entries.length === 0) console.error(`directory=${directory} contains no expected.json`);

  let failureCount = 0;
  for (const { path, expected } of entries) {
    try {
      checkFile(readFileSync(path), basename(path), expected);
    } catch (error) {
      failureCount++;
      console.error(`FAIL ${path}\n${error.message}\n`);
    }
  }
  console.log(`corpus: ${entries.length - failureCount} passed, ${failureCount} failed`);
  return entries.length > 0 && failureCount === 0;
}

const directory = process.argv[2];
if (directory === undefined) {
  console.error('Usage: npm run test:corpus -- DIRECTORY');
  process.exitCode = 2;
} else {
  process.exitCode = checkCorpus(directory) ? 0 : 1;
}
