/** A fault in the command line. The command prints it with its usage and exits with 2. */
export class UsageError extends Error {}
