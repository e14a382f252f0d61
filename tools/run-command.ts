/** Runs `command`; prints the message of a thrown error without a stack trace and exits with 1. */
export async function runCommand(
  command: (commandArguments: string[]) => void | Promise<void>,
): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
