/** The newest code with which a guardian confirms `email` as their child's address. */
export function readChildSignInCode(stack, email) {
  const message = stack.mail.listMessagesTo(email).findLast(({subject}) => subject.includes('address for Repside'));
  return message?.text.match(/\d{6}/)[0];
}
