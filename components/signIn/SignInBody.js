import { ScrollBody } from '../layout/ScrollBody';

/** The height of a field's hint and of the button below it. */
const KEYBOARD_CLEARANCE = 130;

/** A `ScrollBody` that keeps the button under the focused field above the keyboard. */
export function SignInBody({ children }) {
  return <ScrollBody bottomOffset={KEYBOARD_CLEARANCE}>{children}</ScrollBody>;
}
