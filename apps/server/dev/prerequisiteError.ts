/** A problem with the machine or its settings. The dev entry point prints its message without a stack trace. */
export class PrerequisiteError extends Error {}
