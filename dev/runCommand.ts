/** Runs a command's `main` function, and reports a failure as a message and exit status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe once it has read enough.
    if (error.code === 'EPIPE') {
      process.exit(0);
    }
    console.error(error.message);
    process.exit(1);
  });
}
