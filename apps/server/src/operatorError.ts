/** A fault that the operator can put right. The command prints its message, with no stack, and exits. */
export class OperatorError extends Error {}
