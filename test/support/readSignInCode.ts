export function readSignInCode(stack, email) {
  const message = stack.mail.listMessagesTo(email).findLast(({subject}) => subject.includes('sign-in code'));
  return message?.text.match(/\d{6}/)[0];
}
