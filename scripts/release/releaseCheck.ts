export interface ReleaseCheck<Subject> {
  name: string;
  /** Returns one message for each violation, and none when the check passes. */
  findViolations: (subject: Subject) => string[];
}

/** Prints the result of every check, and sets a failing exit code if any has a violation. */
export function runChecks<Subject>(checks: ReleaseCheck<Subject>[], subject: Subject): void {
  for (const { name, findViolations } of checks) {
    const violations = findViolations(subject);
    console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const violation of violations) {
      console.log(`     ${violation}`);
      process.exitCode = 1;
    }
  }
}
