/** Something that the user can put right. The message is written for them. */
export class InputError extends Error {
  override readonly name = 'InputError';

  /** @param field The property at fault, so that a form can show the message beside it. */
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
