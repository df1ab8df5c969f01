/** A message as the local inbox serves it. */
export interface Mail {
  id: number;
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in it, if any. */
  code: string | null;
}
