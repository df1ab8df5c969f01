import { chromiumOptions } from '@milestones/test/browser/chromium';
import { fromRoot } from '@milestones/test/node/project-root';
import { checkPostgres } from '@milestones/test/servers/database';
import type { JSONReport } from '@playwright/test/reporter';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';

interface Tally {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

const REPORT = fromRoot('.cache/test-report.json');

function run<Report>(program: string, args: string[], count: (report: Report) => Tally): Tally {
  mkdirSync(dirname(REPORT), { recursive: true });
  rmSync(REPORT, { force: true });
  const { status, signal } = spawnSync(process.execPath, [fromRoot('node_modules', program), ...args], {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
  });
  if (signal) console.error(`${program} was ended by ${signal}.`);
  const tally = existsSync(REPORT)
    ? count(JSON.parse(readFileSync(REPORT, 'utf8')) as Report)
    : { passed: 0, failed: 0 };
  // A run can also fail outside any test, as when the preview does not build.
  return { ...tally, failed: status === 0 ? tally.failed : Math.max(tally.failed, 1) };
}

chromiumOptions();
try {
  await checkPostgres();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

const jest = run<JestReport>(
  'jest/bin/jest.js',
  [`--maxWorkers=${Math.min(availableParallelism(), 4)}`, '--json', `--outputFile=${REPORT}`],
  (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }),
);
const browser = run<JSONReport>(
  '@playwright/test/cli.js',
  ['test', '--forbid-only', '--reporter=list,json'],
  ({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
  }),
);

const failed = jest.failed + browser.failed;
console.log(`\n${jest.passed + browser.passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
