/** A "no" whose message is written for the user. `field` names the input that it belongs under. */
export class Refusal extends Error {
  constructor(message, { field = null, reason = null } = {}) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
    this.reason = reason;
  }
}
