/** Input that passed its schema but breaks a rule. `field` is a dotted path into the request. */
export class RuleError extends Error {
  constructor(
    readonly field: string,
    message: string
  ) {
    super(message);
    this.name = 'RuleError';
  }
}
