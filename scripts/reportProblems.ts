/** Any problem fails the command. Xcode lists the lines that start with "error:". */
export function reportProblems(problems: Iterable<string>) {
  for (const problem of problems) {
    console.error(`error: ${problem}`);
    process.exitCode = 1;
  }
}
